export { SignInScreen as default } from '../../features/accounts/welcome/sign-in-screen';

export { SignUpScreen as default } from '../../features/accounts/welcome/sign-up-screen';

export { CodeSignInScreen as default } from '../../features/accounts/welcome/code-sign-in-screen';

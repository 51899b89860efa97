export { ResetScreen as default } from '../../features/accounts/welcome/reset-screen';

export { PrivacyScreen as default } from '../features/accounts/privacy-screen';

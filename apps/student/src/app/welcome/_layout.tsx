export { WelcomeLayout as default } from '../../features/accounts/welcome/welcome-layout';

export { UnsentScreen as default } from '../../features/offline/unsent-screen';

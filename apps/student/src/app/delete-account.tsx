export { DeletionScreen as default } from '../features/accounts/deletion-screen';

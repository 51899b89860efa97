export { RedoScreen as default } from '../../../../../../features/review/redo-screen';

export { CorrectedItemScreen as default } from '../../../../../../features/review/corrected-item-screen';

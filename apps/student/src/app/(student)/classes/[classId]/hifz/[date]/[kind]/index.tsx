export { PracticeScreen as default } from '../../../../../../../features/hifz/lazy-screens';

export { RecordScreen as default } from '../../../../../../../features/hifz/lazy-screens';

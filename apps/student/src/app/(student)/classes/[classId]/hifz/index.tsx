export { WeekScreen as default } from '../../../../../features/hifz/lazy-screens';

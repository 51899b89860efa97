export { MapScreen as default } from '../../../../../features/hifz/lazy-screens';

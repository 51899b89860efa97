export { TestScreen as default } from '../../../../../../features/work/sitting/test-screen';

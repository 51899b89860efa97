export { ResultScreen as default } from '../../../../../../features/work/result/result-screen';

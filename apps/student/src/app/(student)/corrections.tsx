export { CorrectionsScreen as default } from '../../features/review/corrections-screen';

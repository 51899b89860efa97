export { HomeScreen as default } from '../../../features/classes/home-screen';

export { JoinScreen as default } from '../../features/classes/join-screen';

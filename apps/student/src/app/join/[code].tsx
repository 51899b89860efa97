export { JoinLink as default } from '../../features/classes/join-link';

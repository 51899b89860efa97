export { ThreadsScreen as default } from '../../../features/messages/threads-screen';

export { HomeworkListScreen as default } from '../../../features/homework/list-screen';

export { HomeworkScreen as default } from '../../../../../../features/homework/homework-screen';

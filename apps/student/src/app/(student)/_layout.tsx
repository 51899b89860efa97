export { StudentLayout as default } from '../../features/shell/student-layout';

export { HomeworkExerciseScreen as default } from '../../../../../../../features/homework/exercise-screen';

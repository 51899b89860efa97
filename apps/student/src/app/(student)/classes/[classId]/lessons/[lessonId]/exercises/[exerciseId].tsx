export { ExerciseScreen as default } from '../../../../../../../features/work/practice/exercise-screen';

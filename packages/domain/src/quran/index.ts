export { exercisesFromPassage } from './exercises-from-passage';
export { passageText } from './portions';

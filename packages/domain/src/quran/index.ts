export { exercisesFromPassage, recitationsOfPassage } from './exercises-from-passage';
export { gapsIn } from './gaps';
export { passageText } from './portions';

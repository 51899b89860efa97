import { samples } from '../../test/samples';
import { markAnswer } from '.';

const { exercise } = samples.writtenAnswer;

test('even the model answer awaits the teacher', () => {
  expect(markAnswer(exercise, { text: exercise.key.modelAnswer })).toBeNull();
});

test('an empty page earns nothing and keeps no test waiting', () => {
  expect(markAnswer(exercise, { text: ' \n' })).toEqual({ earned: 0, outOf: 1, parts: [] });
});

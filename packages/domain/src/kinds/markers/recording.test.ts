import { READER } from '../../../test/marks';
import { samples, SOUND } from '../../../test/samples';
import { kinds, markAnswer, parseAnswer } from '..';

const lasting = (durationMs) => ({ recording: { ...SOUND, durationMs } });

describe.each(['listenRepeat', 'recitation'])('%s', (kind) => {
  const { exercise, right } = samples[kind];

  test('a recording awaits the teacher', () => {
    expect(markAnswer(exercise, right)).toBeNull();
  });

  test('an empty take is refused, and so is one past three minutes and a second', () => {
    const lengths = [0, 1, 180_000, 181_000, 181_001];
    expect(lengths.filter((ms) => parseAnswer(kind, lasting(ms)).ok)).toEqual([
      1, 180_000, 181_000,
    ]);
  });

  test('a take is summed up by its length', () => {
    expect(kinds[kind].summarise(exercise.question, lasting(64_200), READER)).toBe('1:05');
  });
});

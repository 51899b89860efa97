import fc from 'fast-check';
import { fractionOf, READER } from '../../test/marks';
import { samples } from '../../test/samples';
import { seededRandom } from '../../test/seeded-random';
import { disguiseExercise, exerciseProblems, exerciseSchema, newExercise, parse } from '..';
import { isAutoMarked, isKind, KINDS, kinds, markAnswer, parseAnswer } from '.';

/** The value with its lists repeated, cut or reordered, and its ids and numbers changed. */
function garbled(value) {
  if (Array.isArray(value)) return fc.array(fc.oneof(...value.map(garbled)), { maxLength: 12 });
  if (typeof value === 'string') return fc.constantFrom(value, value, '?', '__proto__', '');
  if (typeof value === 'number') return fc.constantFrom(value, 0, 1, 300);
  if (typeof value === 'boolean') return fc.boolean();
  return fc.record(
    Object.fromEntries(Object.entries(value).map(([name, part]) => [name, garbled(part)])),
  );
}

test('there are nineteen kinds, of which a teacher marks three', () => {
  expect(KINDS).toHaveLength(19);
  expect(KINDS.filter((kind) => !isAutoMarked(kind))).toEqual([
    'writtenAnswer',
    'listenRepeat',
    'recitation',
  ]);
});

test.each(['crossword', 'constructor'])('%s is not taken for a kind', (name) => {
  expect(isKind(name)).toBe(false);
});

describe.each(KINDS)('%s', (kind) => {
  const { exercise, right } = samples[kind];

  test('a new draft can be saved but not published', () => {
    const draft = newExercise(kind, exercise.id, false);
    expect(parse(exerciseSchema, draft)).toEqual({ ok: true, value: draft });
    expect(exerciseProblems(draft)).not.toEqual([]);
  });

  test('a finished draft is valid before and after publishing', () => {
    for (const version of [exercise, disguiseExercise(exercise, seededRandom(1))]) {
      expect(parse(exerciseSchema, version)).toEqual({ ok: true, value: version });
      expect(exerciseProblems(version)).toEqual([]);
    }
  });

  test('a right answer is valid, complete and fits on one line', () => {
    expect(parseAnswer(kind, right)).toEqual({ ok: true, value: right });
    expect(kinds[kind].isComplete(exercise.question, right)).toBe(true);
    expect(kinds[kind].summarise(exercise.question, right, READER)).toMatch(/^.+$/);
  });

  test('no answer earns nothing', () => {
    expect(fractionOf(kind, exercise, null)).toBe('0/1');
  });
});

describe.each(KINDS.filter(isAutoMarked))('marking %s', (kind) => {
  const { exercise, right, wrong } = samples[kind];

  test('a right answer earns everything and a wrong one nothing', () => {
    expect(fractionOf(kind, exercise, right)).toMatch(/^(\d+)\/\1$/);
    expect(fractionOf(kind, exercise, wrong)).toMatch(/^0\//);
  });

  test('the correction earns everything, however the exercise was disguised', () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const published = disguiseExercise(exercise, seededRandom(seed));
        expect(fractionOf(kind, published, kinds[kind].solution(published))).toMatch(/^(\d+)\/\1$/);
      }),
      { numRuns: 20 },
    );
  });

  test('a garbled answer earns no more than its distinct right parts', () => {
    fc.assert(
      fc.property(fc.oneof(garbled(right), garbled(wrong)), (answer) => {
        fc.pre(parseAnswer(kind, answer).ok);
        const { earned, outOf, parts } = markAnswer(exercise, answer);
        expect(new Set(parts.map(({ id }) => id)).size).toBe(parts.length);
        expect(earned).toBeLessThanOrEqual(
          parts.filter(({ verdict }) => verdict === 'right').length,
        );
        expect(earned).toBeLessThanOrEqual(markAnswer(exercise, right).earned);
        expect(outOf).toBeGreaterThanOrEqual(markAnswer(exercise, right).outOf);
        expect(kinds[kind].summarise(exercise.question, answer, READER)).not.toMatch(/undefined/);
      }),
    );
  });
});

test.each(KINDS.filter((kind) => samples[kind].partly))(
  'a partly right %s earns its share',
  (kind) => {
    const { exercise, partly } = samples[kind];
    expect(fractionOf(kind, exercise, partly.answer)).toBe(`${partly.earned}/${partly.outOf}`);
  },
);

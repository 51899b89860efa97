import { randomUUID } from 'node:crypto';
import { samples, SOUND } from '../../test/samples';
import stored from '../../test/stored-content.json';
import {
  BLOCK_KINDS,
  KINDS,
  markAnswer,
  mediaIdsIn,
  newBlock,
  newExercise,
  parse,
  parseAnswer,
} from '..';
import { lessonDraftSchema, lessonProblems, newLessonDraft } from './lesson';

const lessonWith = (parts) => ({ ...newLessonDraft({ en: 'Letters' }), ...parts });

test('a lesson needs a title and something in it', () => {
  expect(lessonProblems(newLessonDraft({ en: ' ' }))).toEqual([
    { code: 'noTitle', targetId: null },
    { code: 'emptyLesson', targetId: null },
  ]);
});

test.each(BLOCK_KINDS)('an empty %s block can be saved, and is named as the problem', (kind) => {
  const block = newBlock(kind, randomUUID());
  const lesson = lessonWith({ blocks: [block] });
  expect(parse(lessonDraftSchema, lesson).ok).toBe(true);
  expect(lessonProblems(lesson)).toMatchObject([{ targetId: block.id }]);
});

test('each problem of an exercise names that exercise', () => {
  const unfinished = newExercise('trueFalse', randomUUID(), true);
  expect(
    lessonProblems(lessonWith({ exercises: [samples.matching.exercise, unfinished] })),
  ).toEqual([
    { code: 'noPrompt', targetId: unfinished.id },
    { code: 'noRightAnswer', targetId: unfinished.id },
  ]);
});

test('two exercises with one id are refused', () => {
  const { exercise } = samples.numeric;
  const parsed = parse(lessonDraftSchema, lessonWith({ exercises: [exercise, exercise] }));
  expect(parsed.violation).toEqual({ path: 'exercises', rule: 'distinct' });
});

test('a file that two exercises use is listed once', () => {
  const exercises = [samples.dictation.exercise, samples.listenRepeat.exercise];
  expect(mediaIdsIn(lessonWith({ exercises }))).toEqual([SOUND.mediaId]);
});

// Databases and phones hold content in these shapes. Add to the file, but change nothing in it.
describe('content that is already stored', () => {
  test('covers every kind and block', () => {
    expect(new Set(stored.lesson.exercises.map(({ kind }) => kind))).toEqual(new Set(KINDS));
    expect(new Set(stored.lesson.blocks.map(({ kind }) => kind))).toEqual(new Set(BLOCK_KINDS));
  });

  test('still parses whole, and can still be published', () => {
    expect(parse(lessonDraftSchema, stored.lesson)).toEqual({ ok: true, value: stored.lesson });
    expect(lessonProblems(stored.lesson)).toEqual([]);
  });

  test.each(stored.attempts)(
    'still gives a $kind answer the same mark',
    ({ kind, answer, mark }) => {
      const exercise = stored.lesson.exercises.find((found) => found.kind === kind);
      const marked = markAnswer(exercise, parseAnswer(kind, answer).value);
      expect(marked && `${marked.earned}/${marked.outOf}`).toBe(mark);
    },
  );
});

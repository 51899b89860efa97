import { expect, test } from 'vitest';
import {
  attemptOf,
  draftOf,
  openLesson,
  republish,
  RIGHT,
  sitTest,
  testQuestion,
  withLesson,
  WRONG,
} from '../../../test/lessons';
import { gap, typed } from '../../../test/review';
import { startWorld } from '../../../test/world';

const world = await startWorld();

const NOBODY = { right: 0, partly: 0, wrong: 0, unanswered: 0, awaiting: 0 };

const questionsOf = async ({ teacher, classId, lessonId }) =>
  (await teacher.api.progress.lessonResults({ classId, lessonId, language: 'en' })).questions;

test('the commonest wrong answer comes first, and accepting it marks the class again', async () => {
  const room = await withLesson(await world.newClassroom(), { exercises: [gap(true)] });
  for (const text of ['قلم', 'منزل', ' منزل ', 'بيت', null]) {
    const student = await world.newSibling(room.student, { code: room.code });
    await sitTest({ ...room, student }, [text && typed(text)]);
  }

  const [{ tally, wrongAnswers }] = await questionsOf(room);
  expect(tally).toEqual({ ...NOBODY, right: 1, wrong: 3, unanswered: 1 });
  expect(wrongAnswers).toMatchObject([
    { given: 'منزل', expected: 'بيت', students: 2 },
    { given: 'قلم', students: 1 },
  ]);

  await room.teacher.api.review.acceptAnswer({ ...wrongAnswers[0].example, partId: 'b' });
  expect(await questionsOf(room)).toMatchObject([
    { tally: { right: 3, wrong: 1 }, wrongAnswers: [{ given: 'قلم' }] },
  ]);
});

test('a student counts once: by their first practice, and their latest sitting that counts', async () => {
  const room = await withLesson(await world.newClassroom(), {
    exercises: [testQuestion({ isTest: false }), testQuestion()],
    test: { tries: 2, minutes: null },
  });
  const [practice] = (await openLesson(room)).exercises;
  await room.student.api.work.submitAttempt(attemptOf(room, practice, WRONG, 1));
  await room.student.api.work.submitAttempt(attemptOf(room, practice, RIGHT, 2));
  for (const answer of [WRONG, RIGHT, WRONG]) await sitTest(room, [answer]);

  expect((await questionsOf(room)).map(({ tally }) => tally)).toEqual([
    { ...NOBODY, wrong: 1 },
    { ...NOBODY, right: 1 },
  ]);
});

test('answers stay with their class, and with the wording that was answered', async () => {
  const question = testQuestion();
  const room = await withLesson(await world.newClassroom(), { exercises: [question] });
  const { teacher, courseId, classId, studentId } = room;
  await sitTest(room, [WRONG]);
  const reworded = { ...question, prompt: { text: { en: 'Put another way' } } };
  await republish(teacher, room.lessonId, draftOf({ exercises: [reworded] }));
  const other = await teacher.api.classes.createClass({ courseId, name: 'Sunday' });
  await teacher.api.terms.moveStudent({ classId, studentId, toClassId: other.id });

  expect(await questionsOf(room)).toMatchObject([
    { isCurrent: true, tally: NOBODY },
    { isCurrent: false, tally: { wrong: 1 } },
  ]);
  expect(await questionsOf({ ...room, classId: other.id })).toMatchObject([{ tally: NOBODY }]);
});

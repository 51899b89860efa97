import { expect, test } from 'vitest';
import {
  attemptOf,
  openLesson,
  RIGHT,
  testQuestion,
  textBlock,
  withLesson,
  workOf,
  WRONG,
} from '../../../test/lessons';
import { refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();

async function newPractice() {
  const content = {
    blocks: [textBlock()],
    exercises: [testQuestion({ isTest: false }), testQuestion()],
  };
  const room = await withLesson(await world.newClassroom(), content);
  const [practice, question] = (await openLesson(room)).exercises;
  return { room, practice, question, submit: room.student.api.work.submitAttempt };
}

test('the server marks an attempt, and a repeat returns the first result', async () => {
  const { room, practice, submit } = await newPractice();
  const sent = attemptOf(room, practice, WRONG);
  const first = await submit(sent);

  expect(first.attempt).toMatchObject({ status: 'autoMarked', outcome: 'wrong', score: 0 });
  expect(await submit({ ...sent, answer: RIGHT })).toEqual(first);
});

test('an old retry never replaces a newer take', async () => {
  const { room, practice, submit } = await newPractice();
  await submit(attemptOf(room, practice, RIGHT, 2));
  await submit(attemptOf(room, practice, WRONG, 1));

  expect((await openLesson(room)).attempts).toMatchObject([{ take: 2, answer: RIGHT }]);
  expect((await workOf(room)).practice).toMatchObject([{ attempt: { take: 2 } }]);
});

test("a test's question can't be tried as practice", async () => {
  const { room, question, submit } = await newPractice();
  expect(await refusedWith(submit(attemptOf(room, question, RIGHT)))).toBe('NOT_FOUND');
});

test("reusing a classmate's attempt id reveals and changes nothing", async () => {
  const { room, practice, submit } = await newPractice();
  const sent = attemptOf(room, practice, RIGHT);
  await submit(sent);
  const classmate = await world.newStudent({ code: room.code });

  expect(
    await refusedWith(
      classmate.api.work.submitAttempt({ ...sent, studentId: classmate.id, answer: WRONG }),
    ),
  ).toBe('NOT_FOUND');
  expect((await openLesson(room)).attempts).toMatchObject([{ answer: RIGHT }]);
});

import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { attemptOf, openLesson, sampleExercise, sitTest, withLesson } from '../../../test/lessons';
import { grade, waitingFor } from '../../../test/review';
import { startWorld } from '../../../test/world';

const world = await startWorld();

async function allPages(read, list) {
  const pages = [await read()];
  while (pages.at(-1).next) pages.push(await read(pages.at(-1).next));
  return pages.map((page) => page[list].map(({ attemptId }) => attemptId));
}

test('the queue and the corrections page through every answer once, and filters narrow them', async () => {
  const exercises = Array.from({ length: 23 }, () =>
    sampleExercise('writtenAnswer', { isTest: true }),
  );
  const room = await withLesson(await world.newClassroom(), { exercises });
  const { teacher, student, studentId, classId } = room;
  const { reviewQueue, reviewItem } = teacher.api.review;
  await sitTest(room, Array(23).fill({ text: 'بيت' }));

  const queue = await allPages(
    (after) => reviewQueue({ classId, kind: 'writtenAnswer', after }),
    'entries',
  );
  expect(queue.map(({ length }) => length)).toEqual([20, 3]);
  const { ready, next } = await reviewQueue({});
  expect(ready.map(({ attempt }) => attempt.id).sort()).toEqual(queue[0].slice(0, 4).sort());
  expect({ item: ready[0] }).toEqual(await reviewItem({ attemptId: ready[0].attempt.id }));
  expect((await reviewQueue({ after: next })).ready).toEqual([]);
  const { toReview } = await teacher.api.institute.workplace();
  expect(toReview).toMatchObject([{ classId, homework: null, waiting: 23 }]);
  for (const filter of [
    { kind: 'recitation' },
    { classId: randomUUID() },
    { homeworkId: randomUUID() },
  ]) {
    expect((await reviewQueue(filter)).entries).toEqual([]);
  }

  for (const id of queue.flat()) await grade(teacher, { id, take: 1 }, { grade: 1 });
  const corrections = await allPages(
    (after) => student.api.review.corrections({ studentId, after }),
    'corrections',
  );
  expect(corrections.flat()).toEqual(queue.flat().toReversed());
});

test('only the latest take of practice waits, and Home shows feedback until it is dealt with', async () => {
  const room = await withLesson(await world.newClassroom(), {
    exercises: [sampleExercise('writtenAnswer')],
  });
  const { teacher, student, studentId } = room;
  const [exercise] = (await openLesson(room)).exercises;
  const send = (take) =>
    student.api.work.submitAttempt(attemptOf(room, exercise, { text: `Take ${take}` }, take));
  const onHome = async () => (await student.api.classes.home({ studentId })).classes[0].corrections;
  const see = ({ feedback }) =>
    student.api.review.seeFeedback({ studentId, feedbackId: feedback.id });

  await send(2);
  await send(1);
  const waiting = await waitingFor(teacher);
  expect(waiting).toMatchObject([{ take: 2 }]);

  await see(await grade(teacher, waiting[0], { isHandedBack: true }));
  expect(await onHome()).toMatchObject([{ outcome: 'handedBack', isSeen: true }]);
  const { attempt } = await send(3);
  expect(attempt.earlier).toMatchObject([{ take: 2, feedback: { isHandedBack: true } }]);
  expect(await onHome()).toBeNull();

  const passed = await grade(teacher, attempt, { grade: 1 });
  expect(await onHome()).toMatchObject([{ outcome: 'right', isSeen: false }]);
  await see(passed);
  expect(await onHome()).toBeNull();
});

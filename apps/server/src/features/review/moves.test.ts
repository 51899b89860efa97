import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { sampleExercise, sitTest, withLesson } from '../../../test/lessons';
import { ask } from '../../../test/messages';
import { grade, redoOf, waitingFor } from '../../../test/review';
import { refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();

const WRITTEN = { text: 'بيت' };

async function withEssayWaiting() {
  const exercises = [sampleExercise('writtenAnswer', { isTest: true })];
  const room = await withLesson(await world.newClassroom(), { exercises });
  await sitTest(room, [WRITTEN]);
  const [attempt] = await waitingFor(room.teacher);
  return { ...room, attempt };
}

async function move({ teacher, courseId, classId, studentId }) {
  const colleague = await world.newColleague(teacher);
  const { id } = await colleague.api.classes.createClass({ courseId, name: 'Sunday' });
  await teacher.api.terms.moveStudent({ classId, studentId, toClassId: id });
  return id;
}

const nextTerm = async ({ teacher, courseId, classId }) =>
  (await teacher.api.terms.startNextTerm({ classId, courseId, name: 'Spring', archive: true })).id;

async function onHome({ student, studentId }) {
  const { classes } = await student.api.classes.home({ studentId });
  return classes.flatMap(({ corrections }) => corrections ?? []);
}

const listed = async ({ student, studentId }) =>
  (await student.api.review.corrections({ studentId })).corrections;

test.each([
  ['a move', move],
  ['the term has ended', nextTerm],
])('a mark given after %s reaches the student in their new class', async (_name, change) => {
  const room = await withEssayWaiting();
  const classId = await change(room);
  await grade(room.teacher, room.attempt, { grade: 1 });

  for (const shown of [onHome, listed]) {
    expect(await shown(room)).toMatchObject([{ attemptId: room.attempt.id, classId }]);
  }
  const told = world.db.selectFrom('notification').where('userId', '=', room.studentId);
  expect(await told.select(['kind', 'classId']).execute()).toEqual([{ kind: 'graded', classId }]);
});

test('leaving the course hides its corrections', async () => {
  const room = await withEssayWaiting();
  const { teacher, student, studentId, classId } = room;
  await student.api.classes.leaveClass({ studentId, classId });
  await grade(teacher, room.attempt, { grade: 1 });
  expect(await listed(room)).toEqual([]);
});

test('what was handed back can be redone from the new class, long after the move', async () => {
  const room = await withEssayWaiting();
  await grade(room.teacher, room.attempt, { isHandedBack: true });
  const classId = await move(room);
  await world.db
    .updateTable('membership')
    .set({ endedAt: sql`now() - interval '61 days'` })
    .where('classId', '=', room.classId)
    .execute();

  const redoIn = (place) =>
    room.student.api.review.redoAttempt(redoOf(place, room.attempt, WRITTEN));
  expect(await refusedWith(redoIn(room))).toBe('NOT_FOUND');
  await redoIn({ ...room, classId });
  const { item } = await room.teacher.api.review.reviewItem({ attemptId: room.attempt.id });
  expect(item).toMatchObject({
    afterClosing: true,
    attempt: { take: 2, status: 'awaitingReview' },
  });
});

test('in an archived class, what can no longer be redone leaves Home once it is seen', async () => {
  const room = await withEssayWaiting();
  const { teacher, student, studentId, classId } = room;
  const { feedback } = await grade(teacher, room.attempt, { isHandedBack: true });
  await student.api.review.seeFeedback({ studentId, feedbackId: feedback.id });
  expect(await onHome(room)).toHaveLength(1);

  await teacher.api.terms.archiveClass({ classId, archived: true });
  expect(await onHome(room)).toEqual([]);
});

test('a question from a phone that has not heard of the move still arrives', async () => {
  const room = await world.newClassroom();
  await move(room);
  await ask(room, 'Which page?');
  expect((await room.teacher.api.messages.inbox({})).threads).toMatchObject([
    { student: { status: 'left' }, latest: { body: 'Which page?' } },
  ]);
});

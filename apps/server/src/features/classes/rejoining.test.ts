import { expect, test } from 'vitest';
import { handIn, inDays, listOf, withHomework } from '../../../test/homework';
import { RIGHT, textBlock, withLesson } from '../../../test/lessons';
import { startWorld } from '../../../test/world';
import { fromNow, now } from '../../platform/database/columns';

const world = await startWorld();
const { db } = world;

test('what a class did while a student was out of it counts for nothing when they return', async () => {
  const room = await withLesson(await world.newClassroom(), { blocks: [textBlock()] });
  const { teacher, student, studentId, classId, code } = room;
  async function teachWithoutThem() {
    const { id: sessionId } = await teacher.api.live.openSession({ classId });
    await teacher.api.live.endSession({ sessionId });
    const { homeworkId } = await withHomework(room);
    await db.updateTable('homework').set({ dueAt: now }).where('id', '=', homeworkId).execute();
  }
  await db
    .updateTable('membership')
    .set({ joinedAt: fromNow('-40 days') })
    .execute();
  await db
    .updateTable('lessonRevision')
    .set({ publishedAt: fromNow('-40 days') })
    .execute();

  await student.api.classes.leaveClass({ studentId, classId });
  await teachWithoutThem();
  await student.api.classes.joinClass({ studentId, code });
  await teachWithoutThem();
  await teacher.api.classes.removeStudent({ classId, studentId, removed: true });
  await teachWithoutThem();
  await teacher.api.classes.removeStudent({ classId, studentId, removed: false });

  const { students, homework } = await teacher.api.progress.classRecord({ classId });
  expect(students).toMatchObject([
    { attendance: ['absent'], homework: [['missing', null, false]], concerns: [] },
  ]);
  expect(await listOf(student)).toMatchObject([{ id: homework[0].id }]);
});

test('homework that was handed in stays in their list, though it fell due in their absence', async () => {
  const room = await withHomework(await world.newClassroom());
  const { student, studentId, classId, code, homeworkId } = room;
  const { id } = await handIn(room, [RIGHT]);
  await student.api.classes.leaveClass({ studentId, classId });
  await db.updateTable('homework').set({ dueAt: now }).where('id', '=', homeworkId).execute();
  await student.api.classes.joinClass({ studentId, code });

  expect(await listOf(student)).toMatchObject([{ id: homeworkId, handIn: { id } }]);
});

test("a former student's record keeps the homework that they missed, and gains none", async () => {
  const room = await world.newClassroom();
  const { teacher, student, studentId, classId } = room;
  await withHomework(room, { dueAt: inDays(-2) });
  await withHomework(room, { dueAt: inDays(2) });
  await student.api.classes.leaveClass({ studentId, classId });
  await withHomework(room, { dueAt: inDays(-1) });

  const { students } = await teacher.api.progress.classRecord({ classId });
  expect(students[0].homework).toEqual([['missing', null, false]]);
});

import { expect, test } from 'vitest';
import {
  openLesson,
  RIGHT,
  sitTest,
  testQuestion,
  withLesson,
  workOf,
} from '../../../test/lessons';
import { refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();

const join = (student, code) => student.api.classes.joinClass({ studentId: student.id, code });
const homeOf = async (student) =>
  (await student.api.classes.home({ studentId: student.id })).classes;

test('a code is read in lower case, with dashes, spaces and Arabic digits', async () => {
  const { classId } = await world.newClassroom();
  await world.db
    .updateTable('classCode')
    .set({ code: 'KM47XP39' })
    .where('classId', '=', classId)
    .execute();
  const student = await world.newStudent();

  expect(await join(student, ' km٤٧ - xp۳۹ ')).toMatchObject({
    class: { id: classId },
    alreadyJoined: false,
  });
  expect(await join(student, 'KM47XP39')).toMatchObject({ alreadyJoined: true });
  expect(await homeOf(student)).toHaveLength(1);
});

test.each(['revokeCode', 'generateCode'])(
  '%s turns the old code away and keeps the members',
  async (action) => {
    const { teacher, student, classId, code } = await world.newClassroom();
    await teacher.api.classes[action]({ classId });
    const latecomer = await world.newStudent();

    expect(await refusedWith(join(latecomer, code))).toBe('CODE_NOT_RECOGNISED');
    expect(await homeOf(latecomer)).toEqual([]);
    expect(await homeOf(student)).toHaveLength(1);
  },
);

test('a removed student comes back only when the teacher readmits them', async () => {
  const { teacher, student, studentId, classId, code } = await world.newClassroom();
  await teacher.api.classes.removeStudent({ classId, studentId, removed: true });
  await student.api.classes.leaveClass({ studentId, classId });
  expect(await refusedWith(join(student, code))).toBe('REMOVED_FROM_CLASS');

  await teacher.api.classes.removeStudent({ classId, studentId, removed: false });
  expect(await homeOf(student)).toHaveLength(1);
});

test('undoing the removal of a student who had left does not put them back in the class', async () => {
  const { teacher, student, studentId, classId, code } = await world.newClassroom();
  await student.api.classes.leaveClass({ studentId, classId });
  for (const removed of [true, true, false]) {
    await teacher.api.classes.removeStudent({ classId, studentId, removed });
  }

  expect((await teacher.api.classes.roster({ classId })).students).toMatchObject([
    { status: 'left' },
  ]);
  expect(await join(student, code)).toMatchObject({ alreadyJoined: false });
});

test('leaving hides the class, and the teacher keeps the attempts', async () => {
  const room = await withLesson(await world.newClassroom(), { exercises: [testQuestion()] });
  const { student, studentId, classId, code } = room;
  await sitTest(room, [RIGHT]);
  await student.api.classes.leaveClass({ studentId, classId });

  expect(await homeOf(student)).toEqual([]);
  expect(await refusedWith(openLesson(room))).toBe('NOT_FOUND');
  expect((await workOf(room)).sittings).toMatchObject([
    { items: [{ attempt: { answer: RIGHT } }] },
  ]);

  await join(student, code);
  expect(await openLesson(room)).toMatchObject({ triesLeft: 0, isCompleted: true });
});

test('guessing codes is stopped after twenty misses', async () => {
  const student = await world.newStudent();
  const outcomes = await Promise.all(
    Array.from({ length: 25 }, () => refusedWith(join(student, 'AAAAAAAA'))),
  );
  expect(outcomes.filter((code) => code === 'TOO_MANY_TRIES')).toHaveLength(5);
});

test('Home counts the completed lessons and names the next', async () => {
  const classroom = await world.newClassroom();
  const first = await withLesson(classroom, { exercises: [testQuestion()] });
  const second = await withLesson(classroom, { title: { en: 'Ta' }, exercises: [testQuestion()] });
  await classroom.teacher.api.courses.createLesson({ courseId: classroom.courseId, title: {} });
  await sitTest(first, [RIGHT]);

  expect(await homeOf(classroom.student)).toMatchObject([
    { lessonCount: 2, completedCount: 1, nextLesson: { id: second.lessonId, title: { en: 'Ta' } } },
  ]);
});

import { LIMITS } from '@icc/domain';
import { sql } from 'kysely';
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

test('archived classes come in pages, newest first', async () => {
  const { teacher, courseId } = await world.newClassroom();
  const { classes, terms } = teacher.api;
  const ids = [];
  while (ids.length < 21) {
    const { id } = await classes.createClass({ courseId, name: 'Last year' });
    await terms.archiveClass({ classId: id, archived: true });
    ids.unshift(id);
  }

  const first = await classes.classes();
  const second = await classes.archivedClasses({ after: first.next });
  expect(first.archived.map(({ id }) => id)).toEqual(ids.slice(0, 20));
  expect(second).toMatchObject({ archived: [{ id: ids[20] }], next: null });
});

test('a class whose record is full takes back a former member, and nobody new', async () => {
  const { student, studentId, classId, code } = await world.newClassroom();
  await student.api.classes.leaveClass({ studentId, classId });
  await sql`
    with former as (
      insert into "user" ("authSubject", role, "displayName", language)
      select "authSubject", role, "displayName", language
      from "user", generate_series(2, ${LIMITS.membersPerClass})
      where id = ${(await world.newStudent()).id}
      returning id
    )
    insert into membership ("userId", "classId", status, "endedAt")
    select id, ${classId}, 'left', now() from former`.execute(world.db);

  expect(await refusedWith(world.newStudent({ code }))).toBe('LIMIT_REACHED');
  expect(await refusedWith(join(student, code))).toBeUndefined();
});

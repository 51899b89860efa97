import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  draftOf,
  openLesson,
  republish,
  RIGHT,
  sitTest,
  sittingOf,
  testQuestion,
  withLesson,
  workOf,
} from '../../../test/lessons';
import {
  handIn,
  handInOf,
  handInsOf,
  inDays,
  listOf,
  openHomework,
  withHomework,
} from '../../../test/homework';
import { ask } from '../../../test/messages';
import { download, upload } from '../../../test/media';
import { refusedWith, startWorld } from '../../../test/world';
import { fromNow } from '../../platform/database/columns';

const world = await startWorld();

const newRoom = async () => withLesson(await world.newClassroom(), { exercises: [testQuestion()] });
const classesOf = async ({ api, id }) => (await api.classes.home({ studentId: id })).classes;
const setArchived = ({ teacher, classId }, archived) =>
  teacher.api.terms.archiveClass({ classId, archived });

describe('moving a student', () => {
  async function withOtherClass() {
    const room = await newRoom();
    const teacher = await world.newColleague(room.teacher);
    const { id, code } = await teacher.api.classes.createClass({
      courseId: room.courseId,
      name: 'Sunday',
    });
    const { classId, studentId } = room;
    const move = (toClassId = id) =>
      refusedWith(room.teacher.api.terms.moveStudent({ classId, studentId, toClassId }));
    return { room, other: { ...room, teacher, classId: id, code }, move };
  }

  test("takes their progress and tries to a colleague's class", async () => {
    const { room, other, move } = await withOtherClass();
    await sitTest(room, [RIGHT]);
    await move();

    expect(await classesOf(room.student)).toMatchObject([{ name: 'Sunday', completedCount: 1 }]);
    expect(await workOf(other)).toMatchObject({ triesLeft: 0 });
  });

  test('takes along the homework that was set to them by name, if there is still time', async () => {
    const { room, other, move } = await withOtherClass();
    const byName = [{ classId: room.classId, studentIds: [room.studentId] }];
    const { homeworkId } = await withHomework(room, {}, byName);
    await withHomework(room, { dueAt: inDays(-1) }, byName);
    await withHomework(room);
    const classmate = await world.newStudent({ code: other.code });
    await move();

    expect(await listOf(room.student)).toMatchObject([{ id: homeworkId, classId: other.classId }]);
    expect(await listOf(classmate)).toEqual([]);
    await handIn({ ...other, homeworkId }, [RIGHT]);
    expect(await handInsOf({ ...other, homeworkId })).toMatchObject([{ afterClosing: false }]);
  });

  test('by themselves takes that homework along too, once they have left', async () => {
    const { room, other } = await withOtherClass();
    const { student, studentId, classId } = room;
    await withHomework(room, {}, [{ classId, studentIds: [studentId] }]);
    await student.api.classes.joinClass({ studentId, code: other.code });
    expect(await classesOf(student)).toMatchObject([{ dueHomework: [{}] }, { dueHomework: [] }]);

    await student.api.classes.leaveClass({ studentId, classId });
    expect(await classesOf(student)).toMatchObject([{ name: 'Sunday', dueHomework: [{}] }]);
  });

  test('is refused for another institute, and for a class that removed them', async () => {
    const { room, other, move } = await withOtherClass();
    const { studentId, classId, code } = other;
    await room.student.api.classes.joinClass({ studentId, code });
    await other.teacher.api.classes.removeStudent({ classId, studentId, removed: true });

    expect(await move()).toBe('REMOVED_FROM_CLASS');
    expect(await move((await world.newClassroom()).classId)).toBe('NOT_FOUND');
    expect(await classesOf(room.student)).toMatchObject([{ name: 'Saturday' }]);
  });
});

describe('an archived class', () => {
  test('can be read, and admits nobody until it is reopened', async () => {
    const room = await newRoom();
    await setArchived(room, true);
    expect((await openLesson(room)).class.isArchived).toBe(true);
    expect(await room.teacher.api.classes.classes()).toMatchObject({
      classes: [],
      archived: [{ id: room.classId }],
    });
    expect(await refusedWith(world.newStudent({ code: room.code }))).toBe('CODE_NOT_RECOGNISED');

    await setArchived(room, false);
    expect(await classesOf(await world.newStudent({ code: room.code }))).toMatchObject([
      { isArchived: false },
    ]);
  });

  test('sets nothing, expects nothing, and takes what an offline phone still held', async () => {
    const room = await withHomework(await newRoom());
    const { teacher, student, classId } = room;
    const plan = {
      classId,
      title: 'Reading',
      localStart: '2099-01-03T10:00',
      minutes: 60,
      weeks: 2,
    };
    await teacher.api.live.scheduleSessions(plan);
    const unsent = handInOf(room, await openHomework(room), [RIGHT]);
    await setArchived(room, true);

    expect(await classesOf(student)).toMatchObject([{ dueHomework: [], liveSessions: [] }]);
    expect(await listOf(student)).toEqual([]);
    expect(await refusedWith(teacher.api.live.scheduleSessions(plan))).toBe('CLASS_ARCHIVED');
    expect(await refusedWith(withHomework(room))).toBe('NOT_FOUND');

    expect(await refusedWith(ask(room, 'Written with no network'))).toBeUndefined();
    await student.api.homework.submitHomework(unsent);
    expect(await handInsOf(room)).toMatchObject([{ afterClosing: true }]);
  });

  test('takes work on earlier revisions for 60 days, labelled and with only a receipt', async () => {
    const room = await newRoom();
    const earlier = await openLesson(room);
    const send = (lesson) => room.student.api.work.submitTest(sittingOf(room, lesson, [RIGHT]));
    await setArchived(room, true);
    await republish(room.teacher, room.lessonId, draftOf({ exercises: [testQuestion()] }));

    expect(await refusedWith(send(await openLesson(room)))).toBe('NOT_FOUND');
    expect(await send(earlier)).toMatchObject({ submission: null });
    expect((await workOf(room)).sittings).toMatchObject([{ afterClosing: true }]);

    await world.db
      .updateTable('class')
      .set({ archivedAt: fromNow('-61 days') })
      .where('id', '=', room.classId)
      .execute();
    await world.db
      .updateTable('lessonRevision')
      .set({ publishedAt: fromNow('-62 days') })
      .where('id', '=', earlier.revisionId)
      .execute();
    await setArchived(room, true);
    expect(await refusedWith(send(earlier))).toBe('NOT_FOUND');
  });
});

test("next term's class has the same teachers, the present students and their progress", async () => {
  const room = await newRoom();
  const { teacher, classId, courseId, code } = room;
  const [colleague, leaver] = await Promise.all([
    world.newColleague(teacher),
    world.newStudent({ code }),
  ]);
  await teacher.api.staff.setClassTeacher({ classId, teacherId: colleague.id, teaches: true });
  await leaver.api.classes.leaveClass({ studentId: leaver.id, classId });
  await sitTest(room, [RIGHT]);

  const next = await teacher.api.terms.startNextTerm({
    classId,
    courseId,
    name: 'Spring',
    archive: true,
  });
  expect((await colleague.api.classes.roster({ classId: next.id })).students).toMatchObject([
    { id: room.studentId },
  ]);
  expect(await classesOf(room.student)).toMatchObject([
    { name: 'Spring', isArchived: false, completedCount: 1 },
    { name: 'Saturday', isArchived: true },
  ]);
});

test('a copied course is ready to teach, starts afresh, and changes apart from its original', async () => {
  const classroom = await world.newClassroom();
  const { teacher, student, classId, courseId } = classroom;
  const image = await upload(teacher, 'lessonImage', 'photo.jpg');
  const room = await withLesson(classroom, {
    blocks: [{ id: randomUUID(), kind: 'image', image, caption: { en: 'A boat' } }],
    exercises: [testQuestion()],
  });
  await teacher.api.courses.createLesson({ courseId, title: { en: 'Unfinished' } });
  await sitTest(room, [RIGHT]);

  const { id } = await teacher.api.terms.copyCourse({ courseId, title: { en: 'Reading 2' } });
  const { lessons } = await teacher.api.courses.course({ courseId: id });
  expect(lessons.map(({ state }) => state)).toEqual(['published', 'draft']);

  const next = await teacher.api.terms.startNextTerm({
    classId,
    courseId: id,
    name: 'Spring',
    archive: false,
  });
  await student.api.classes.leaveClass({ studentId: student.id, classId });
  await republish(
    teacher,
    room.lessonId,
    draftOf({ exercises: [testQuestion({ key: { value: false } })] }),
  );

  const copy = { ...room, classId: next.id, lessonId: lessons[0].id };
  expect(await sitTest(copy, [RIGHT])).toMatchObject({ isSurplus: false, score: { percent: 100 } });
  expect((await download(student, image.mediaId)).status).toBe(200);
});

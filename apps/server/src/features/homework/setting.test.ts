import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { newHomeworkDraft } from '@icc/domain';
import { describe, expect, test } from 'vitest';
import { uploadFile } from '../../../../../dev/upload';
import {
  editHomework,
  handIn,
  inDays,
  listOf,
  openHomework,
  question,
  wholeClass,
  withHomework,
} from '../../../test/homework';
import { republish, RIGHT, testQuestion, withLesson } from '../../../test/lessons';
import { refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();

const dueOnHome = async (student) =>
  (await student.api.classes.home({ studentId: student.id })).classes[0].dueHomework;

describe('a homework', () => {
  test('shows students nothing until it is published, nor any edit after that', async () => {
    const room = await withHomework(await world.newClassroom());
    const { teacher, student, courseId, homeworkId } = room;
    const draft = newHomeworkDraft({ en: 'Secret' });
    const unpublished = await teacher.api.homework.createHomework({ courseId, draft });
    const basedOn = [(await teacher.api.homework.homeworkDraft({ homeworkId })).version];
    const save = () =>
      teacher.api.homework.saveHomeworkDraft({ homeworkId, draft, basedOn, version: randomUUID() });
    await save();

    expect(await listOf(student)).toMatchObject([{ id: homeworkId, title: { en: 'Week one' } }]);
    expect(await refusedWith(openHomework({ ...room, homeworkId: unpublished.id }))).toBe(
      'NOT_FOUND',
    );
    expect(await refusedWith(save())).toBe('STALE_VERSION');
  });

  test("is refused whole for a class of another course, or a colleague's", async () => {
    const room = await world.newClassroom();
    const { teacher, courseId, classId } = room;
    const details = { title: { en: 'Other' }, description: {}, language: 'en' };
    const { id: otherId } = await teacher.api.courses.createCourse(details);
    const other = await teacher.api.classes.createClass({ courseId: otherId, name: 'Other' });
    const colleague = await world.newColleague(teacher);
    const theirs = await colleague.api.classes.createClass({ courseId, name: 'Theirs' });
    const setTo = ({ id }) => refusedWith(withHomework(room, {}, [classId, id].map(wholeClass)));

    expect([await setTo(other), await setTo(theirs)]).toEqual(['INVALID_INPUT', 'NOT_FOUND']);
    expect(await listOf(room.student)).toEqual([]);
  });

  test('for chosen students reaches them alone, and can be moved to others', async () => {
    const classroom = await world.newClassroom();
    const { student, classId, code } = classroom;
    const classmate = await world.newStudent({ code });
    const only = ({ id }) => [{ classId, studentIds: [id] }];
    const room = await withHomework(classroom, {}, only(student));

    expect(await dueOnHome(student)).toMatchObject([{ id: room.homeworkId, exerciseCount: 1 }]);
    expect(await dueOnHome(classmate)).toEqual([]);
    expect(await refusedWith(openHomework({ ...room, student: classmate }))).toBe('NOT_FOUND');

    await editHomework(room, {}, only(classmate));
    expect([(await listOf(student)).length, (await listOf(classmate)).length]).toEqual([0, 1]);
    const stranger = await world.newStudent();
    expect(await refusedWith(editHomework(room, {}, only(stranger)))).toBe('NOT_FOUND');
  });

  test('plays its voice instructions only to those who are set it', async () => {
    const room = await world.newClassroom();
    const { teacher, student, classId, code } = room;
    const sound = await openAsBlob(
      new URL('../../../../../test/fixtures/tones.mp3', import.meta.url),
    );
    const voice = await uploadFile(teacher, 'lessonAudio', sound);
    const mayHear = async ({ api, id }) =>
      JSON.stringify(await api.media.mediaLinks({ studentId: id, ids: [voice.mediaId] })).includes(
        voice.mediaId,
      );

    expect(await mayHear(student)).toBe(false);
    await withHomework(room, { voice }, [{ classId, studentIds: [student.id] }]);
    expect([await mayHear(student), await mayHear(await world.newStudent({ code }))]).toEqual([
      true,
      false,
    ]);
  });

  test("shared by two teachers shows each their own classes, and leaves the other's alone", async () => {
    const classroom = await world.newClassroom();
    const { teacher, student, courseId, classId } = classroom;
    const { id: sharedId } = await teacher.api.classes.createClass({ courseId, name: 'Shared' });
    const colleague = await world.newColleague(teacher);
    await world.db
      .insertInto('classTeacher')
      .values({ classId: sharedId, teacherId: colleague.id })
      .execute();
    const { homeworkId } = await withHomework(classroom, {}, [classId, sharedId].map(wholeClass));
    await editHomework({ teacher: colleague, homeworkId }, { title: { en: 'Mended' } });

    expect(await colleague.api.homework.handIns({ homeworkId })).toMatchObject({
      homework: { classNames: ['Shared'] },
      students: [],
    });
    expect(await listOf(student)).toMatchObject([{ title: { en: 'Mended' } }]);
  });

  test('reaches a newcomer unless it was due before they joined', async () => {
    const room = await withHomework(await world.newClassroom());
    await withHomework(room, { dueAt: inDays(-1) });
    const newcomer = await world.newStudent({ code: room.code });

    expect(await listOf(room.student)).toHaveLength(2);
    expect(await listOf(newcomer)).toMatchObject([{ id: room.homeworkId }]);
  });

  test("never holds a test's exercise, however it is labelled", async () => {
    const tested = testQuestion();
    const room = await withLesson(await world.newClassroom(), { exercises: [tested] });
    const setWith = (exercise) => refusedWith(withHomework(room, { exercises: [exercise] }));

    expect(await setWith(tested)).toBe('INVALID_INPUT');
    expect(await setWith({ ...tested, isTest: false })).toBe('NOT_PUBLISHABLE');
    expect(await setWith(question())).toBeUndefined();
  });

  test('keeps its exercises out of tests, even once it is deleted', async () => {
    const picked = question();
    const lesson = await withLesson(await world.newClassroom(), { exercises: [picked] });
    const { teacher, lessonId, homeworkId, draft } = await withHomework(lesson, {
      exercises: [picked],
    });
    await teacher.api.homework.archiveHomework({ homeworkId, archived: true });
    const publishWith = (...exercises) => republish(teacher, lessonId, { ...draft, exercises });

    await expect(publishWith({ ...picked, isTest: true })).rejects.toMatchObject({
      data: { problems: [{ code: 'inHomework', targetId: picked.id }] },
    });
    expect(await refusedWith(publishWith(picked, testQuestion()))).toBeUndefined();
  });

  test.each([
    [{ dueAt: null }, 'NOT_PUBLISHABLE'],
    [{ exercises: [] }, 'NOT_PUBLISHABLE'],
    [{ dueAt: '2027-02-30T18:00:00.000Z' }, 'INVALID_INPUT'],
    [{ dueAt: '2027-03-05T18:00' }, 'INVALID_INPUT'],
  ])('with %j is refused', async (content, code) => {
    expect(await refusedWith(withHomework(await world.newClassroom(), content))).toBe(code);
  });

  test('that is deleted leaves the lists, keeps its corrected work, and can come back', async () => {
    const room = await withHomework(await world.newClassroom());
    const { teacher, student, homeworkId } = room;
    await handIn(room, [RIGHT]);

    await teacher.api.homework.archiveHomework({ homeworkId, archived: true });
    expect(await listOf(student)).toEqual([]);
    expect((await teacher.api.homework.homeworkList({})).homework).toEqual([]);
    expect((await openHomework(room)).items).toHaveLength(1);

    await teacher.api.homework.archiveHomework({ homeworkId, archived: false });
    expect(await listOf(student)).toMatchObject([{ handIn: { score: { percent: 100 } } }]);
  });
});

test('both lists page through every homework once, with what is to do first', async () => {
  const room = await world.newClassroom();
  const { teacher, student, studentId } = room;
  const [dueAt, ids] = [inDays(2), []];
  while (ids.length < 52) ids.push((await withHomework(room, { dueAt })).homeworkId);
  await handIn({ ...room, homeworkId: ids[7] }, [RIGHT]);

  async function allOf(read, after) {
    const { homework, next } = await read(after);
    return [...homework.map(({ id }) => id), ...(next ? await allOf(read, next) : [])];
  }
  const own = await allOf((after) => student.api.homework.homeworkForUser({ studentId, after }));

  expect(await allOf((after) => teacher.api.homework.homeworkList({ after }))).toEqual(
    ids.toReversed(),
  );
  expect(own.toSorted()).toEqual(ids.toSorted());
  expect(own.at(-1)).toBe(ids[7]);
});

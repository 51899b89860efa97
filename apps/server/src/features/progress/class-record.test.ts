import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { takeRegister } from '../../../../../dev/registers';
import { planningOf, withHifz } from '../../../test/hifz';
import { handIn, inDays, withHomework } from '../../../test/homework';
import { RIGHT, sitTest, testQuestion, withLesson, workOf, WRONG } from '../../../test/lessons';
import { refusedWith, startWorld } from '../../../test/world';
import { fromNow } from '../../platform/database/columns';

const world = await startWorld();

async function newRooms() {
  const content = { exercises: [testQuestion()], test: { tries: 2, minutes: null } };
  const maryam = await withLesson(await world.newClassroom(), content);
  const student = await world.newStudent({ code: maryam.code, displayName: 'Yusuf' });
  return [maryam, { ...maryam, student, studentId: student.id }];
}

const recordOf = ({ teacher, classId }, studentId?) =>
  teacher.api.progress.classRecord({ classId, studentId });

const concernsIn = async ({ teacher, classId }) =>
  (await teacher.api.progress.progressTable({ classId })).students.map(({ concerns }) => concerns);

test("the record holds each student's lessons, homework and attendance", async () => {
  const [maryam, yusuf] = await newRooms();
  await sitTest(maryam, [RIGHT]);
  await handIn(await withHomework(maryam, { dueAt: inDays(-2) }), [WRONG]);
  await handIn(await withHomework(maryam, { dueAt: inDays(2) }), [RIGHT]);
  const onlyYusuf = [{ classId: yusuf.classId, studentIds: [yusuf.studentId] }];
  await withHomework(yusuf, { dueAt: inDays(3) }, onlyYusuf);
  await takeRegister(maryam, { late: [maryam.studentId] });
  await world.newStudent({ code: maryam.code, displayName: 'Zaynab' });

  const due = ['due', null, false];
  expect((await recordOf(maryam)).students).toMatchObject([
    {
      cells: [['completed', 100, false]],
      homework: [['late', 0, false], ['onTime', 100, false], null],
      attendance: ['late'],
    },
    { cells: [null], homework: [['missing', null, false], due, due], attendance: ['absent'] },
    { displayName: 'Zaynab', homework: [null, due, null], attendance: [null] },
  ]);

  const own = await recordOf(maryam, maryam.studentId);
  expect(own.homework).toHaveLength(2);
  expect(JSON.stringify(own)).not.toContain(yusuf.studentId);
  expect(await refusedWith(recordOf(maryam, maryam.teacher.id))).toBe('NOT_FOUND');
});

test('the table says who may need help and why, until they leave', async () => {
  const [maryam, yusuf] = await newRooms();
  await sitTest(maryam, [RIGHT]);
  await sitTest(yusuf, [WRONG]);
  for (const days of [-40, -9, -2]) {
    await handIn(await withHomework(maryam, { dueAt: inDays(days) }), [RIGHT]);
    await takeRegister(maryam, { excused: [maryam.studentId] }, days);
  }
  expect(await concernsIn(maryam)).toEqual([
    [],
    [
      { kind: 'lowScores', count: 1 },
      { kind: 'missingHomework', count: 2 },
      { kind: 'absences', count: 2 },
    ],
  ]);

  await yusuf.student.api.classes.leaveClass({
    studentId: yusuf.studentId,
    classId: yusuf.classId,
  });
  expect(await concernsIn(maryam)).toEqual([[], []]);
});

test('a student has stalled only once a lesson has waited for them', async () => {
  const [room] = await newRooms();
  const backdate = (table, column, rows) =>
    world.db
      .updateTable(table)
      .set(column, fromNow('-22 days'))
      .where((eb) => eb.and(rows))
      .execute();
  await sitTest(room, [RIGHT]);
  await backdate('progress', 'completedAt', { lessonId: room.lessonId });
  await backdate('membership', 'joinedAt', { classId: room.classId });
  expect(await concernsIn(room)).toEqual([[], []]);

  await backdate('lessonRevision', 'publishedAt', { lessonId: room.lessonId });
  expect(await concernsIn(room)).toEqual([[], [{ kind: 'stalled', count: 3 }]]);
});

test("an archived class keeps its term, and sees nothing of the next one's", async () => {
  const [autumn, yusuf] = await newRooms();
  const { teacher, classId, courseId } = autumn;
  await sitTest(autumn, [WRONG]);
  const spring = await teacher.api.terms.startNextTerm({
    classId,
    courseId,
    name: 'Spring',
    archive: true,
  });
  await sitTest({ ...autumn, classId: spring.id }, [RIGHT]);
  await sitTest({ ...yusuf, classId: spring.id }, [RIGHT]);

  expect((await recordOf(autumn)).students).toMatchObject([
    { cells: [['completed', 0, false]], concerns: [] },
    { cells: [null] },
  ]);
  expect((await workOf(autumn)).sittings).toHaveLength(1);
  expect((await workOf({ ...autumn, classId: spring.id })).sittings).toHaveLength(2);
});

test('an archived class keeps its lessons when the course is changed for the next', async () => {
  const [room] = await newRooms();
  const { teacher, classId, lessonId } = room;
  await sitTest(room, [RIGHT]);
  await teacher.api.terms.archiveClass({ classId, archived: true });
  const atTermEnd = await recordOf(room);

  await withLesson(room, { exercises: [testQuestion()] });
  await teacher.api.courses.archiveLesson({ lessonId, archived: true });
  expect(await recordOf(room)).toEqual(atTermEnd);
  expect(atTermEnd.lessons).toMatchObject([{ id: lessonId }]);
});

test('of two remarks written at once, one is kept and the other is told', async () => {
  const room = await world.newClassroom();
  const { teacher, classId, studentId } = room;
  const remark = async () => (await recordOf(room)).students[0].remark;
  const basedOn = [(await remark()).version];
  const texts = ['ما شاء الله', 'Well done'];

  const refusals = await Promise.all(
    texts.map((text) =>
      refusedWith(
        teacher.api.progress.saveRemark({
          classId,
          studentId,
          text,
          version: randomUUID(),
          basedOn,
        }),
      ),
    ),
  );
  expect(refusals).toContain('STALE_VERSION');
  expect((await remark()).text).toBe(texts[refusals.indexOf(undefined)]);
});

test('memorisation is summed up, and an archived class keeps it as it stood', async () => {
  const autumn = await withHifz(await world.newClassroom());
  const { teacher, classId, courseId } = autumn;
  const next = { classId, courseId, name: 'Spring', archive: true };
  const spring = { ...autumn, classId: (await teacher.api.terms.startNextTerm(next)).id };
  await teacher.api.hifz.saveHifzPlan(planningOf(spring, {}, [{ sura: 79, from: 1, to: 20 }]));
  const summaryIn = async (room) => (await recordOf(room)).students[0].hifz;

  const juz = [...Array(29).fill(0), 7];
  expect(await summaryIn(autumn)).toEqual({ ayat: 40, suras: 1, weakAyat: 0, juz });
  expect(await summaryIn(spring)).toMatchObject({ ayat: 60, suras: 1 });
});

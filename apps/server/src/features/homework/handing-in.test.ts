import { describe, expect, test } from 'vitest';
import {
  editHomework,
  handIn,
  handInOf,
  handInsOf,
  inDays,
  listOf,
  openHomework,
  question,
  withHomework,
} from '../../../test/homework';
import { attemptOf, RIGHT, sampleExercise, WRONG } from '../../../test/lessons';
import { refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();

const DAY_MS = 86_400_000;
const newHomework = async (content) => withHomework(await world.newClassroom(), content);
const submit = ({ student }, input) => student.api.homework.submitHomework(input);

describe('a hand-in', () => {
  test('is marked as a whole, waits for the teacher where it must, and leaves Home', async () => {
    const exercises = [question({ points: 3 }), sampleExercise('writtenAnswer'), question()];
    const room = await newHomework({ exercises });
    const { score } = await handIn(room, [RIGHT, { text: 'كتاب' }]);
    const { items } = await openHomework(room);

    expect(score).toEqual({ percent: 75, isFinal: false });
    expect(items.map(({ attempt }) => attempt.outcome)).toEqual(['right', 'awaiting', 'wrong']);
    expect(
      (await room.student.api.classes.home({ studentId: room.studentId })).classes,
    ).toMatchObject([{ dueHomework: [] }]);
  });

  test('of instructions alone is simply done', async () => {
    const room = await newHomework({ exercises: [], instructions: { en: 'Read page 5 aloud.' } });
    expect((await handIn(room, [])).score).toEqual({ percent: null, isFinal: true });
  });

  test('with one bad answer stores nothing', async () => {
    const room = await newHomework({ exercises: [question(), question()] });
    expect(await refusedWith(handIn(room, [RIGHT, { value: 'maybe' }]))).toBe('INVALID_INPUT');
    expect(await handInsOf(room)).toEqual([]);
  });

  test('is marked against the revision that the student saw', async () => {
    const asked = question();
    const room = await newHomework({ exercises: [asked] });
    const seen = await openHomework(room);
    await editHomework(room, { exercises: [{ ...asked, key: WRONG }, question()] });

    expect((await submit(room, handInOf(room, seen, [RIGHT]))).submission.score.percent).toBe(100);
    expect((await openHomework(room)).items).toMatchObject([{ exercise: { key: RIGHT } }]);
  });

  test('arrives once however often it is sent, and of two phones only one counts', async () => {
    const room = await newHomework();
    const seen = await openHomework(room);
    const [one, other] = [handInOf(room, seen, [WRONG]), handInOf(room, seen, [RIGHT])];
    const replies = await Promise.all([one, other, one, other].map((sent) => submit(room, sent)));
    const stored = await handInsOf(room);

    expect(replies.slice(2)).toEqual(replies.slice(0, 2));
    expect(stored.map(({ isSurplus, items }) => [isSurplus, items.length])).toEqual([
      [false, 1],
      [true, 1],
    ]);
    expect(await openHomework(room)).toMatchObject({
      handIn: { id: stored[0].id },
      hasSurplus: true,
    });
  });

  test('after leaving gets only a receipt, and is labelled for the teacher', async () => {
    const room = await newHomework();
    const { student, studentId, classId } = room;
    const seen = await openHomework(room);
    await student.api.classes.leaveClass({ studentId, classId });

    expect(await submit(room, handInOf(room, seen, [RIGHT]))).toEqual({ submission: null });
    expect(await handInsOf(room)).toMatchObject([{ afterClosing: true, score: { percent: 100 } }]);
  });

  test('is taken for 60 days after the homework is deleted', async () => {
    const room = await newHomework();
    const seen = await openHomework(room);
    const { db } = world;
    await db
      .updateTable('homeworkRevision')
      .set({ publishedAt: inDays(-90) })
      .where('id', '=', seen.revisionId)
      .execute();
    async function handInAfter(days) {
      const archivedAt = inDays(-days);
      await db.updateTable('homework').set({ archivedAt }).where('id', '=', seen.id).execute();
      return refusedWith(submit(room, handInOf(room, seen, [RIGHT])));
    }
    expect([await handInAfter(61), await handInAfter(59)]).toEqual(['NOT_FOUND', undefined]);
  });

  test("can't be sent piece by piece as practice", async () => {
    const room = await newHomework();
    const attempt = attemptOf(room, (await openHomework(room)).exercises[0], RIGHT);
    expect(await refusedWith(room.student.api.work.submitAttempt(attempt))).toBe('NOT_FOUND');
  });
});

describe('lateness', () => {
  test("spares work finished offline in time, whatever the phone's clock says", async () => {
    const room = await newHomework({ dueAt: inDays(-1) });
    const sentAt = Date.now() + 300 * DAY_MS;
    await handIn(room, [RIGHT], { sentAt, finishedAt: sentAt - 2 * DAY_MS });
    const [{ isLate, finishedAt, receivedAt }] = await handInsOf(room);

    expect(isLate).toBe(false);
    expect((Date.parse(receivedAt) - Date.parse(finishedAt)) / DAY_MS).toBeCloseTo(2);
  });

  test('is flagged, and goes when the due time is moved', async () => {
    const room = await newHomework({ dueAt: inDays(-1) });
    const { teacher, student, homeworkId } = room;
    await handIn(room, [RIGHT]);
    expect(await listOf(student)).toMatchObject([{ handIn: { isLate: true } }]);

    const dueAt = inDays(1);
    await teacher.api.homework.moveDueTime({ homeworkId, dueAt });
    expect(await listOf(student)).toMatchObject([{ dueAt, handIn: { isLate: false } }]);
    expect(await teacher.api.homework.homeworkDraft({ homeworkId })).toMatchObject({
      state: 'published',
      draft: { dueAt },
    });
  });
});

test('the teacher sees who has handed in, and reminds the rest once', async () => {
  const room = await newHomework();
  const { teacher, homeworkId, code } = room;
  const bilal = await world.newStudent({ code, displayName: 'Bilal' });
  await handIn(room, [RIGHT]);
  const remind = () => teacher.api.homework.remind({ homeworkId });

  expect([await remind(), await remind()]).toEqual([{ reminded: 1 }, { reminded: 0 }]);
  await editHomework(room, { title: { en: 'Mended' } });
  const notified = world.db.selectFrom('notification').where('subjectId', '=', homeworkId);
  expect(await notified.select(['kind', 'userId']).orderBy('raisedAt').execute()).toEqual([
    { kind: 'homework', userId: room.studentId },
    { kind: 'reminder', userId: bilal.id },
  ]);
  expect(await teacher.api.homework.handIns({ homeworkId })).toMatchObject({
    homework: { classNames: ['Saturday'], studentCount: 2, handedInCount: 1 },
    remindedAt: expect.any(String),
    students: [
      { displayName: 'Bilal', handIn: null },
      { displayName: 'Maryam', handIn: { score: { percent: 100 }, isLate: false } },
    ],
  });
});

test('a long roll is paged through once, namesakes included', async () => {
  const { teacher, student, classId, homeworkId } = await newHomework();
  const namesake = {
    authSubject: student.tokens.account.id,
    role: 'student',
    displayName: 'Maryam',
    language: 'en',
  };
  const added = await world.db
    .insertInto('user')
    .values(Array(60).fill(namesake))
    .returning('id')
    .execute();
  await world.db
    .insertInto('membership')
    .values(added.map(({ id }) => ({ userId: id, classId })))
    .execute();

  const first = await teacher.api.homework.handIns({ homeworkId });
  const second = await teacher.api.homework.handIns({ homeworkId, after: first.next });
  const listed = [...first.students, ...second.students].map(({ id }) => id);
  expect(listed).toEqual([student, ...added].map(({ id }) => id).toSorted());
  expect(second.next).toBeNull();
});

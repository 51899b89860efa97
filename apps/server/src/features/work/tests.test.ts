import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import {
  draftOf,
  openLesson,
  republish,
  RIGHT,
  sampleExercise,
  sitTest,
  sittingOf,
  testQuestion,
  withLesson,
  workOf,
  WRONG,
} from '../../../test/lessons';
import { refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();

const newTest = async (exercises = [testQuestion()], tries = 1) =>
  withLesson(await world.newClassroom(), { exercises, test: { tries, minutes: null } });

const submit = ({ student }, sitting) => student.api.work.submitTest(sitting);

const corrected = ({ student, studentId, classId }, { id }) =>
  student.api.work.correctedTest({ studentId, classId, submissionId: id });

describe('the score', () => {
  test('of 23 in 40 is 58, with an unanswered item counted in the total', async () => {
    const room = await newTest([23, 10, 7].map((points) => testQuestion({ points })));
    const submission = await sitTest(room, [RIGHT, WRONG]);

    expect(submission.score).toEqual({ percent: 58, isFinal: true });
    expect((await corrected(room, submission)).items.map(({ attempt }) => attempt)).toMatchObject([
      { answer: RIGHT, score: 23, outcome: 'right' },
      { answer: WRONG, score: 0, outcome: 'wrong' },
      { answer: null, score: 0, outcome: 'wrong' },
    ]);
  });

  test('is absent when no item carries points', async () => {
    const room = await newTest([testQuestion({ points: 0 })]);
    expect((await sitTest(room, [RIGHT])).score).toEqual({ percent: null, isFinal: true });
  });

  test('covers the automatic parts while a written answer awaits the teacher', async () => {
    const room = await newTest([testQuestion(), sampleExercise('writtenAnswer', { isTest: true })]);
    const submission = await sitTest(room, [RIGHT, { text: 'نص\0 \ud83d' }]);

    expect(submission.score).toEqual({ percent: 100, isFinal: false });
    expect((await corrected(room, submission)).items[1].attempt).toMatchObject({
      status: 'awaitingReview',
      answer: { text: 'نص ' },
    });
  });

  test("ignores a client's own", async () => {
    const room = await newTest();
    const sitting = sittingOf(room, await openLesson(room), [WRONG]);
    const answers = sitting.answers.map((given) => ({ ...given, earned: 1, score: 1 }));
    const { submission } = await submit(room, { ...sitting, answers, percent: 100, score: 100 });
    expect(submission.score.percent).toBe(0);
  });

  test('follows the revision that the student saw', async () => {
    const room = await newTest();
    const seen = await openLesson(room);
    await republish(
      room.teacher,
      room.lessonId,
      draftOf({ exercises: [{ ...room.draft.exercises[0], key: WRONG }] }),
    );
    const { submission } = await submit(room, sittingOf(room, seen, [RIGHT]));

    expect(submission.score.percent).toBe(100);
    expect((await corrected(room, submission)).items[0].exercise.key).toEqual(RIGHT);
  });
});

describe('tries', () => {
  test('right answers stay hidden until none remains', async () => {
    const room = await newTest([testQuestion()], 2);
    const first = await sitTest(room, [WRONG]);
    const [hidden] = (await corrected(room, first)).items;
    expect(hidden.exercise.key).toBeNull();
    expect(hidden.attempt.parts).toEqual([{ id: 'false', verdict: 'wrong' }]);

    const second = await sitTest(room, [RIGHT]);
    expect((await corrected(room, first)).items[0].exercise.key).toEqual(RIGHT);
    expect(await openLesson(room)).toMatchObject({ triesLeft: 0, submission: second });
  });

  test('a sitting sent five times at once is stored once, and takes one try', async () => {
    const room = await newTest([testQuestion()], 3);
    const sitting = sittingOf(room, await openLesson(room), [RIGHT]);
    const replies = await Promise.all(Array.from({ length: 5 }, () => submit(room, sitting)));

    expect(replies).toEqual(Array(5).fill(replies[0]));
    expect(await submit(room, { ...sitting, answers: [] })).toEqual(replies[0]);
    expect(await workOf(room)).toMatchObject({ triesLeft: 2, sittings: [{ id: sitting.id }] });
  });

  test('of two phones that race for the last try, one sitting counts and the other is kept', async () => {
    const room = await newTest();
    const lesson = await openLesson(room);
    const replies = await Promise.all(
      [RIGHT, WRONG].map((answer) => submit(room, sittingOf(room, lesson, [answer]))),
    );
    const counted = replies.filter(({ submission }) => !submission.isSurplus);

    expect(counted).toEqual([{ submission: (await openLesson(room)).submission }]);
    expect((await workOf(room)).sittings).toHaveLength(2);
  });

  test('reopening gives one try, however often it is clicked', async () => {
    const room = await newTest();
    const { teacher, classId, studentId, lessonId } = room;
    await sitTest(room, [WRONG]);
    await teacher.api.work.reopenTest({ classId, studentId, lessonId });
    await teacher.api.work.reopenTest({ classId, studentId, lessonId });

    expect((await openLesson(room)).triesLeft).toBe(1);
    expect(await sitTest(room, [RIGHT])).toMatchObject({
      isSurplus: false,
      score: { percent: 100 },
    });
  });

  test.each([
    ['a malformed answer', (given) => ({ ...given, answer: { value: 'yes' } })],
    ['an answer to another question', (given) => ({ ...given, exerciseRevisionId: randomUUID() })],
  ])('a sitting with %s is refused whole, and takes no try', async (_name, spoil) => {
    const room = await newTest([testQuestion(), testQuestion()]);
    const sitting = sittingOf(room, await openLesson(room), [RIGHT, RIGHT]);
    const answers = [sitting.answers[0], spoil(sitting.answers[1])];

    expect(await refusedWith(submit(room, { ...sitting, answers }))).toBe('INVALID_INPUT');
    expect(await workOf(room)).toMatchObject({ triesLeft: 1, sittings: [] });
  });
});

describe('work that waited on a phone', () => {
  const leave = ({ student, studentId, classId }) =>
    student.api.classes.leaveClass({ studentId, classId });

  test("is dated by how long it waited, whatever the phone's clock says", async () => {
    const room = await newTest();
    const sitting = {
      ...sittingOf(room, await openLesson(room), [RIGHT]),
      finishedAt: 0,
      sentAt: 7_200_000,
    };
    await submit(room, sitting);

    const [{ finishedAt, receivedAt }] = (await workOf(room)).sittings;
    expect((Date.parse(receivedAt) - Date.parse(finishedAt)) / 3_600_000).toBeCloseTo(2, 1);
  });

  test.each([
    ['the student left', leave],
    [
      'the lesson was deleted',
      ({ teacher, lessonId }) => teacher.api.courses.archiveLesson({ lessonId, archived: true }),
    ],
  ])('gets a receipt after %s, and is labelled for the teacher', async (_name, close) => {
    const room = await newTest();
    const sitting = sittingOf(room, await openLesson(room), [RIGHT]);
    await close(room);

    expect(await submit(room, sitting)).toEqual({ submission: null });
    expect((await workOf(room)).sittings).toMatchObject([
      { afterClosing: true, score: { percent: 100 } },
    ]);
  });

  test.each([
    [59, undefined],
    [61, 'NOT_FOUND'],
  ])('sent %i days after leaving gets %s', async (days, expected) => {
    const room = await newTest();
    const sitting = sittingOf(room, await openLesson(room), [RIGHT]);
    await leave(room);
    await sql`update "lessonRevision" set "publishedAt" = '2001-01-01' where id = ${room.revisionId}`.execute(
      world.db,
    );
    await sql`update membership set "endedAt" = now() - make_interval(days => ${days}) where "userId" = ${room.studentId}`.execute(
      world.db,
    );

    expect(await refusedWith(submit(room, sitting))).toBe(expected);
  });

  test('is refused on a revision published after the student left', async () => {
    const room = await newTest();
    await leave(room);
    const later = await republish(
      room.teacher,
      room.lessonId,
      draftOf({ exercises: [testQuestion()] }),
    );
    expect(await refusedWith(submit(room, sittingOf(room, later, [])))).toBe('NOT_FOUND');
  });
});

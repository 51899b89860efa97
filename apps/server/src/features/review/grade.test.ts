import { randomUUID } from 'node:crypto';
import { recitedLines } from '@icc/domain';
import { expect, test } from 'vitest';
import { handIn, openHomework, withHomework } from '../../../test/homework';
import {
  openLesson,
  RIGHT,
  sampleExercise,
  sitTest,
  testQuestion,
  withLesson,
  WRONG,
} from '../../../test/lessons';
import { download, nameRecording, upload, withRecitation } from '../../../test/media';
import {
  correctedItem,
  correctedTest,
  correctionOf,
  grade,
  gradingOf,
  pinOf,
  redoOf,
  waitingFor,
} from '../../../test/review';
import { refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();

const WRITTEN = { text: 'بيت' };
const essay = () => sampleExercise('writtenAnswer', { isTest: true, points: 2 });

async function satTest(exercises, answers) {
  const room = await withLesson(await world.newClassroom(), { exercises });
  const submission = await sitTest(room, answers);
  const read = () => correctedTest(room, submission);
  const attempts = (await read()).items.map(({ attempt }) => attempt);
  async function scores() {
    const { classes } = await room.student.api.progress.progressForUser({
      studentId: room.studentId,
    });
    return [(await read()).submission.score, classes[0].lessons[0].score];
  }
  return { room, teacher: room.teacher, attempts, read, scores };
}

const twice = (percent, isFinal, more) => Array(2).fill({ percent, isFinal, ...more });

test('a score is final with its last mark, even when all the marks arrive at once', async () => {
  const { room, teacher, attempts, scores } = await satTest(
    Array.from({ length: 8 }, essay),
    Array(8).fill(WRITTEN),
  );
  await grade(teacher, attempts[0], { grade: 2 });
  expect(await scores()).toEqual(twice(100, false));

  await Promise.all(attempts.slice(1).map((attempt) => grade(teacher, attempt, { grade: 1.5 })));
  expect(await scores()).toEqual(twice(78, true));
  const told = world.db.selectFrom('notification').where('userId', '=', room.studentId);
  expect(await told.select('kind').execute()).toEqual([{ kind: 'graded' }]);
});

test('of two marks for one attempt only one stands, and a repeat of it changes nothing', async () => {
  const { teacher, attempts, read } = await satTest([essay()], [WRITTEN]);
  const { gradeAttempt } = teacher.api.review;
  const rivals = [1, 2].map((points) => gradingOf(attempts[0], { grade: points }));
  const refusals = await Promise.all(rivals.map((sent) => refusedWith(gradeAttempt(sent))));
  expect(refusals.toSorted()).toEqual(['STALE_VERSION', undefined]);

  const winner = rivals[refusals.indexOf(undefined)];
  await grade(teacher, (await gradeAttempt(winner)).item.attempt, { grade: 0.5, text: 'Changed' });
  await gradeAttempt(winner);
  expect((await read()).items[0].attempt).toMatchObject({
    score: 0.5,
    feedback: { text: 'Changed' },
  });
});

test('undo brings back the earlier mark, and then the place in the queue', async () => {
  const { teacher, attempts, scores } = await satTest([essay()], [WRITTEN]);
  const undo = ({ id, feedback }) =>
    teacher.api.review.undoGrade({ attemptId: id, id: feedback.id });
  const first = await grade(teacher, attempts[0], { grade: 1 });
  const second = await grade(teacher, first, { grade: 2 });

  await undo(second);
  await undo(second);
  expect(await scores()).toEqual(twice(50, true));
  await undo(first);
  expect(await scores()).toEqual(twice(null, false));
  expect(await waitingFor(teacher)).toMatchObject([{ id: first.id, feedback: null }]);
});

test.each([
  ['more than the points', { grade: 2.5 }],
  ['no mark where the app gave none', {}],
  ['a mark on work handed back', { grade: 1, isHandedBack: true }],
  [
    'a word that was never asked for',
    { grade: 1, pins: [pinOf({ word: { text: 'x', sura: 1, aya: 1, position: 0 } })] },
  ],
  [
    'a voice note that names nothing',
    { grade: 1, voice: { mediaId: randomUUID(), durationMs: 9 } },
  ],
])('%s is refused', async (_name, marking) => {
  const { teacher, attempts } = await satTest([essay()], [WRITTEN]);
  expect(await refusedWith(grade(teacher, attempts[0], marking))).toBe('INVALID_INPUT');
  expect(await waitingFor(teacher)).toHaveLength(1);
});

test("a test's answer can be redone only once handed back, and is then its teacher's to mark", async () => {
  const { room, teacher, attempts, read, scores } = await satTest([testQuestion()], [WRONG]);
  const { redoAttempt } = room.student.api.review;
  const redo = redoOf(room, attempts[0], RIGHT);
  expect(await refusedWith(redoAttempt(redo))).toBe('NOT_FOUND');

  await grade(teacher, attempts[0], { isHandedBack: true, text: 'Read it slowly' });
  expect(await scores()).toEqual(twice(null, false, { isHandedBack: true }));
  const { students } = await teacher.api.progress.progressTable({ classId: room.classId });
  expect(students[0].cells, 'no mark is awaited').toEqual([true]);
  for (const item of [(await read()).items[0], await correctedItem(room, attempts[0])]) {
    expect(item).toMatchObject({ exercise: { key: null }, attempt: { outcome: 'handedBack' } });
  }

  await redoAttempt(redo);
  expect((await redoAttempt(redo)).item.attempt).toMatchObject({
    take: 2,
    outcome: 'awaiting',
    earlier: [{ take: 1, answer: WRONG, feedback: { text: 'Read it slowly' } }],
  });
  expect(await scores(), 'the key had been shown').toEqual(twice(null, false));
  await grade(teacher, (await waitingFor(teacher))[0], { grade: 1 });
  expect(await scores()).toEqual(twice(100, true));
  expect(await refusedWith(grade(teacher, attempts[0], { grade: 0 }))).toBe('STALE_VERSION');

  const { item } = await redoAttempt(redoOf(room, attempts[0], WRONG));
  expect(item.attempt, "a second phone's redo is kept aside").toMatchObject({
    answer: RIGHT,
    earlier: [{ take: 2, answer: WRONG, feedback: null }, { take: 1 }],
  });
});

test("a homework's answer that is done again waits for its teacher too", async () => {
  const room = await withHomework(await world.newClassroom());
  await handIn(room, [WRONG]);
  const [{ attempt }] = (await openHomework(room)).items;
  await grade(room.teacher, attempt, { isHandedBack: true });
  await room.student.api.review.redoAttempt(redoOf(room, attempt, RIGHT));
  expect(await waitingFor(room.teacher)).toMatchObject([{ take: 2, answer: RIGHT, score: null }]);
});

test('a redo that crosses with a change of mind is kept, for the teacher to mark', async () => {
  const { room, teacher, attempts } = await satTest([testQuestion()], [WRONG]);
  const handedBack = await grade(teacher, attempts[0], { isHandedBack: true });
  await grade(teacher, handedBack, { grade: 0 });
  await room.student.api.review.redoAttempt(redoOf(room, handedBack, RIGHT));
  expect(await waitingFor(teacher)).toMatchObject([{ take: 2, answer: RIGHT, score: null }]);
});

test('a voice note reaches only its student, and both takes stay audible to the teacher', async () => {
  const room = await withRecitation(await world.newClassroom());
  const { teacher, student } = room;
  const first = await upload(student, 'recording', 'tones.mp3', await nameRecording(room));
  const voice = await upload(teacher, 'voiceNote', 'tones.mp3');
  await teacher.api.review.saveCorrection({ correction: correctionOf({ voice }) });
  expect((await download(student, voice.mediaId)).status).toBe(404);

  const [[word]] = recitedLines((await openLesson(room)).exercises[0]);
  const pins = [pinOf({ word, atMs: 900, voice })];
  const attempt = await grade(teacher, (await waitingFor(teacher))[0], {
    isHandedBack: true,
    pins,
  });
  expect((await openLesson(room)).attempts[0].feedback.pins).toEqual(pins);

  const colleague = await world.newColleague(teacher);
  const people = [teacher, student, await world.newStudent({ code: room.code }), colleague];
  const fetches = await Promise.all(people.map((person) => download(person, voice.mediaId)));
  expect(fetches.map(({ status }) => status)).toEqual([200, 200, 404, 404]);
  const borrowed = colleague.api.review.saveCorrection({ correction: correctionOf({ voice }) });
  expect(await refusedWith(borrowed)).toBe('INVALID_INPUT');

  const recording = { mediaId: randomUUID(), durationMs: 3_000 };
  await student.api.review.redoAttempt(redoOf(room, attempt, { recording }));
  expect(await waitingFor(teacher)).toEqual([]);
  await upload(student, 'recording', 'tones.mp3', { id: recording.mediaId, studentId: student.id });
  expect(await waitingFor(teacher)).toMatchObject([{ take: 2, answer: { recording } }]);
  expect((await download(teacher, first.mediaId)).status).toBe(200);
});

test('a voice can be heard only while a mark that carries it stands', async () => {
  const { room, teacher, attempts } = await satTest([essay(), essay()], [WRITTEN, WRITTEN]);
  const voice = await upload(teacher, 'voiceNote', 'tones.mp3');
  const hears = async () => (await download(room.student, voice.mediaId)).status === 200;
  const undo = ({ id, feedback }) =>
    teacher.api.review.undoGrade({ attemptId: id, id: feedback.id });
  const first = await grade(teacher, attempts[0], { grade: 1, voice });
  await undo(await grade(teacher, attempts[1], { grade: 1, voice }));
  expect(await hears()).toBe(true);

  const changed = await grade(teacher, first, { grade: 2 });
  expect(await hears()).toBe(false);
  await undo(changed);
  expect(await hears()).toBe(true);
});

test('the mark on a redo is news at once, and a second mark on older work is not', async () => {
  const { room, teacher, attempts } = await satTest([essay(), essay()], [WRITTEN, WRITTEN]);
  const told = world.db.selectFrom('notification').where('userId', '=', room.studentId);
  const lastTold = async () =>
    (await told.select('raisedAt').executeTakeFirst()).raisedAt.getTime();
  await grade(teacher, attempts[0], { isHandedBack: true });
  const first = await lastTold();

  const { item } = await room.student.api.review.redoAttempt(redoOf(room, attempts[0], WRITTEN));
  await grade(teacher, attempts[1], { grade: 2 });
  expect(await lastTold()).toBe(first);
  await grade(teacher, item.attempt, { grade: 2 });
  expect(await lastTold()).toBeGreaterThan(first);
});

test("an answer from a sitting that doesn't count says so to its marker", async () => {
  const { room, teacher } = await satTest([essay()], [WRITTEN]);
  await sitTest(room, [WRITTEN]);
  const isSurplus = async ({ id }) =>
    (await teacher.api.review.reviewItem({ attemptId: id })).item.isSurplus;
  expect(await Promise.all((await waitingFor(teacher)).map(isSurplus))).toEqual([false, true]);
});

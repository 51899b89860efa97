import { BLOCK_KINDS, fullCell, isAutoMarked, KINDS, markAnswer } from '@icc/domain';
import { describe, expect, it } from 'vitest';
import { greeting } from '../../../dev/greeting';
import { rightAnswer, wrongAnswer } from '../../../dev/lessons/answers';
import { ensureSample } from '../../../dev/sample/load';
import { STUDENT, TEACHER } from '../../../dev/sample/people';
import { scriptedDrafter } from '../../../dev/stand-ins/models';
import { revisionContent } from '../src/features/courses/revisions';
import { allSuras } from '../src/features/quran/text';
import { credentialsOf, startWorld } from './world';

const { db, services, inbox, newDevice } = await startWorld({ drafter: scriptedDrafter });

// The first load breaks off once the lessons are published, before any student has signed up.
const brokenInbox = { ...inbox, mailAfter: () => Promise.reject(new Error('Interrupted')) };
const interruption = await ensureSample(services, brokenInbox).catch((error) => error.message);
await ensureSample(services, inbox);

const revisions = await db.selectFrom('lessonRevision').select('id').execute();
const lessons = await Promise.all(revisions.map(({ id }) => revisionContent(db, id)));
const exercises = lessons.flatMap((lesson) => lesson.exercises);

const kindsOf = (items) => new Set(items.map(({ kind }) => kind));
const institutes = () =>
  db.selectFrom('institute').select(['id', 'name']).orderBy('name').execute();

async function signIn(person, app) {
  const { auth, session, api } = newDevice(app);
  const tokens = await auth.signIn({ ...credentialsOf(person), app, delivery: 'body' });
  await session.begin(tokens);
  return { api, id: tokens.account.users[0].id };
}

describe('the sample', () => {
  it('is whole after an interrupted load, and is not loaded again', async () => {
    const loaded = await institutes();
    await ensureSample(services, inbox);

    expect(interruption).toBe('Interrupted');
    expect(loaded.map(({ name }) => name)).toEqual(['Al-Noor Institute', 'Institut Le Grenadier']);
    expect(await institutes()).toEqual(loaded);
    expect(await db.selectFrom('account').select('id').execute()).toHaveLength(17);
  });

  it('leaves two whole drafts awaiting approval', async () => {
    const drafts = db.selectFrom('assistantDraft').orderBy('createdAt').selectAll();
    expect(await drafts.execute()).toMatchObject([
      { omissions: [], content: { kind: 'message', classIds: { length: 1 } } },
      { omissions: [], content: { homework: { exercises: { length: 4 } } } },
    ]);
  });

  it('uses every kind of exercise and block', () => {
    expect(kindsOf(exercises)).toEqual(new Set(KINDS));
    expect(kindsOf(lessons.flatMap(({ blocks }) => blocks))).toEqual(new Set(BLOCK_KINDS));
  });

  it('gives full marks for each right answer, and for no wrong one', () => {
    for (const exercise of exercises.filter(({ kind }) => isAutoMarked(kind))) {
      const [right, wrong] = [rightAnswer, wrongAnswer].map((answer) =>
        markAnswer(exercise, answer(exercise)),
      );
      expect(right.earned, JSON.stringify(exercise)).toBe(right.outOf);
      expect(wrong.earned, JSON.stringify(exercise)).toBeLessThan(wrong.outOf);
    }
  });

  it('puts each rule of tajweed on the word of the Quran that has it', async () => {
    const [, , , , { text }] = (await allSuras())[112].ayat;
    const { key } = exercises.find(
      ({ kind, question }) => kind === 'tajweedSpotting' && question.text === text,
    );

    expect(key.spots).toEqual([
      { position: 0, rule: 'ikhfa' },
      { position: 2, rule: 'izhar' },
      { position: 4, rule: 'qalqala' },
    ]);
  });

  it('has its student part-way through three classes, with the printed code for a fourth', async () => {
    const { api, id: studentId } = await signIn(STUDENT, 'student');
    const { classes } = await api.classes.home({ studentId });
    const [, code] = /Class code +(\S+)/.exec(await greeting(db));

    expect(classes.map((card) => `${card.completedCount}/${card.lessonCount}`)).toEqual([
      '2/5',
      '1/4',
      '1/3',
    ]);
    expect(await api.classes.joinClass({ studentId, code })).toMatchObject({
      class: { name: 'Wednesday club' },
      alreadyJoined: false,
    });
  });

  it('fills the teacher’s table with every state of a cell', async () => {
    const { api } = await signIn(TEACHER, 'console');
    const { id: classId } = (await api.classes.classes()).classes.find(
      ({ name }) => name === 'Saturday morning',
    );
    const { students } = await api.progress.progressTable({ classId });
    const cells = students.flatMap((student) => student.cells.map(fullCell));

    expect(students).toHaveLength(13);
    expect(new Set(cells.map((cell) => cell?.[0]))).toEqual(
      new Set([undefined, 'inProgress', 'completed']),
    );
    expect(new Set(cells.map((cell) => cell?.[1])).size).toBeGreaterThan(6);
    expect(cells.some((cell) => cell?.[2])).toBe(true);
  });
});

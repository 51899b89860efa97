import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  attemptOf,
  draftOf,
  openLesson,
  republish,
  RIGHT,
  sampleExercise,
  testQuestion,
  textBlock,
  withLesson,
} from '../../../test/lessons';
import { refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();

const lessonsOf = async ({ student, studentId, classId }) =>
  (await student.api.courses.lessonsByCourse({ studentId, classId })).lessons;

async function newDraft() {
  const room = await world.newClassroom();
  const { courses } = room.teacher.api;
  const { id: lessonId, version: first } = await courses.createLesson({
    courseId: room.courseId,
    title: {},
  });
  const save = async (draft, ...basedOn) => {
    const version = randomUUID();
    await courses.saveLessonDraft({ lessonId, draft, version, basedOn });
    return version;
  };
  return { ...room, courses, lessonId, first, save };
}

describe('drafts', () => {
  test('students see only what was published', async () => {
    const room = await newDraft();
    const { courses, lessonId, first, save } = room;
    const original = draftOf({ blocks: [textBlock('First')] });
    const version = await save(original, first);
    expect(await lessonsOf(room)).toEqual([]);
    expect(await refusedWith(openLesson(room))).toBe('NOT_FOUND');

    await courses.publishLesson({ lessonId, version });
    const edited = await save(
      draftOf({ title: { en: 'Secret' }, blocks: [textBlock('Second')] }),
      version,
    );
    expect(await openLesson(room)).toMatchObject({
      title: original.title,
      blocks: original.blocks,
    });
    expect((await courses.lessonDraft({ lessonId })).state).toBe('changed');

    await save(original, edited);
    expect((await courses.lessonDraft({ lessonId })).state).toBe('published');
  });

  test('of two editors, the stale one is refused and overwrites nothing', async () => {
    const { courses, lessonId, first, save } = await newDraft();
    await save(draftOf({ title: { en: 'Theirs' } }), first);

    expect(await refusedWith(save(draftOf({ title: { en: 'Mine' } }), first))).toBe(
      'STALE_VERSION',
    );
    expect(await refusedWith(courses.publishLesson({ lessonId, version: first }))).toBe(
      'STALE_VERSION',
    );
    expect((await courses.lessonDraft({ lessonId })).draft.title).toEqual({ en: 'Theirs' });
  });

  test("an editor whose reply was lost doesn't conflict with itself", async () => {
    const { first, save } = await newDraft();
    const unheard = await save(draftOf(), first);
    expect(await refusedWith(save(draftOf(), first, unheard))).toBeUndefined();
  });

  test('an unfinished draft saves, and publishing names its problems', async () => {
    const { courses, lessonId, first, save } = await newDraft();
    const question = testQuestion({ key: { value: null } });
    const version = await save(draftOf({ exercises: [question] }), first);

    await expect(courses.publishLesson({ lessonId, version })).rejects.toMatchObject({
      code: 'NOT_PUBLISHABLE',
      data: { problems: [{ code: 'noRightAnswer', targetId: question.id }] },
    });
  });

  test("a file that isn't the institute's can't be attached", async () => {
    const { first, save } = await newDraft();
    const image = { mediaId: randomUUID(), width: 10, height: 10 };
    const blocks = [{ id: randomUUID(), kind: 'image', image, caption: {} }];
    expect(await refusedWith(save(draftOf({ blocks }), first))).toBe('INVALID_INPUT');
  });

  test('a passage that differs from the verified text by one sign is not published', async () => {
    const { teacher, lessonId } = await newDraft();
    const { passage } = await teacher.api.quran.passage({ sura: 112, from: 1, to: 4 });
    const publish = () =>
      republish(
        teacher,
        lessonId,
        draftOf({ blocks: [{ id: randomUUID(), kind: 'quran', passage, caption: {} }] }),
      );
    expect(await refusedWith(publish())).toBeUndefined();

    passage.ayat[2].text = passage.ayat[2].text.replace('\u064e', '\u064f');
    expect(await refusedWith(publish())).toBe('NOT_PUBLISHABLE');
  });
});

describe('a published lesson', () => {
  test("carries the keys of its practice, and neither the keys nor the draft's ids of its test", async () => {
    const [practice, question] = [
      sampleExercise('fillBlanks'),
      sampleExercise('multipleChoice', { isTest: true }),
    ];
    const room = await withLesson(await world.newClassroom(), { exercises: [practice, question] });
    const { exercises } = await openLesson(room);

    expect(exercises.map(({ key }) => key)).toEqual([practice.key, null]);
    expect(exercises[1].question.choices.map(({ id }) => id)).not.toContain(
      question.key.choiceIds[0],
    );
  });

  test('keeps the answers to the exercises that a new revision left alone', async () => {
    const [kept, changed] = [testQuestion({ isTest: false }), testQuestion({ isTest: false })];
    const room = await withLesson(await world.newClassroom(), { exercises: [kept, changed] });
    const { exercises } = await openLesson(room);
    for (const exercise of exercises)
      await room.student.api.work.submitAttempt(attemptOf(room, exercise, RIGHT));

    await republish(
      room.teacher,
      room.lessonId,
      draftOf({ exercises: [{ ...changed, points: 2 }, kept] }),
    );
    expect((await openLesson(room)).attempts).toMatchObject([
      { exerciseRevisionId: exercises[0].revisionId },
    ]);
  });

  test('can be reordered, copied, deleted and brought back', async () => {
    const room = await world.newClassroom();
    const { courses } = room.teacher.api;
    const order = async () => (await lessonsOf(room)).map(({ id }) => id);
    const { lessonId: first } = await withLesson(room, { blocks: [textBlock()] });
    const { lessonId: second } = await withLesson(room, { blocks: [textBlock()] });

    await courses.reorderLessons({ courseId: room.courseId, lessonIds: [second, first] });
    const copy = await courses.duplicateLesson({ lessonId: second });
    expect((await courses.course({ courseId: room.courseId })).lessons).toMatchObject([
      { id: second, state: 'published' },
      { id: first },
      { id: copy.id, state: 'draft', blockCount: 1 },
    ]);

    await courses.archiveLesson({ lessonId: second, archived: true });
    expect(await order()).toEqual([first]);
    await courses.archiveLesson({ lessonId: second, archived: false });
    expect(await order()).toEqual([second, first]);
  });
});

import { refusal, type Inputs } from '@icc/api';
import {
  lessonProblems,
  mediaIdsIn,
  passagesIn,
  problemsAtExercise,
  type Block,
  type Exercise,
  type LessonDraft,
  type Problem,
} from '@icc/domain';
import type { Teacher } from '../../platform/caller';
import { anyOf } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { mapInTurn } from '../../platform/in-turn';
import { forTeacher } from '../../platform/routes';
import { ensureCurrent } from '../../platform/versions';
import { alreadyInHomework } from '../homework/apart-from-tests';
import { completeUnder } from '../progress/completion';
import { isVerified } from '../quran/text';
import { announceCourse } from './announce';
import { draftState } from './columns';
import { editableLesson } from './drafts';
import { reviseExercises } from './exercise-revisions';

/** Quran text must be the verified text of the ayat that it cites. */
export async function passageProblems(items: (Block | Exercise)[]) {
  const problems: Problem[] = [];
  for (const item of items) {
    const verified = await Promise.all(passagesIn(item).map(isVerified));
    if (verified.includes(false)) problems.push({ code: 'noPassage', targetId: item.id });
  }
  return problems;
}

async function ensurePublishable(tx: Database, courseId: string, draft: LessonDraft) {
  const items = [...draft.blocks, ...draft.exercises];
  const problems = [
    ...lessonProblems(draft, await mapInTurn(draft.exercises, problemsAtExercise)),
    ...(await passageProblems(items)),
    ...(await alreadyInHomework(tx, courseId, draft.exercises)),
  ];
  if (problems.length > 0) throw refusal('NOT_PUBLISHABLE', { problems });
}

async function storeRevision(db: Database, lessonId: string, draft: LessonDraft) {
  const { title, blocks, exercises, test } = draft;
  const { id: lessonRevisionId } = await db
    .insertInto('lessonRevision')
    .values({
      ...test,
      lessonId,
      title,
      blocks: JSON.stringify(blocks),
      blockIds: blocks.map(({ id }) => id),
      hasTest: exercises.some(({ isTest }) => isTest),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  if (exercises.length > 0) {
    const revisions = await reviseExercises(db, { lessonId }, exercises);
    await db
      .insertInto('lessonExercise')
      .values(
        revisions.map(({ id }, position) => ({
          lessonRevisionId,
          position,
          exerciseRevisionId: id,
        })),
      )
      .execute();
  }

  await db
    .updateTable('lessonMedia')
    .set({ isPublished: true })
    .where('lessonId', '=', lessonId)
    .where('mediaId', '=', anyOf(mediaIdsIn(draft)))
    .execute();
  return lessonRevisionId;
}

/** Call `announceCourse` after the commit. */
export async function publishVersion(
  tx: Database,
  teacher: Teacher,
  input: Inputs['courses']['publishLesson'],
) {
  const { lessonId } = input;
  const stored = await editableLesson(tx, teacher, lessonId)
    .select(['courseId', 'revisionId', 'draft', 'lessonDraft.version', draftState.as('state')])
    .forNoKeyUpdate(['lesson', 'lessonDraft'])
    .executeTakeFirst();
  const { courseId, draft, state, revisionId: current } = ensureCurrent(stored, input);
  if (current && state === 'published') return { courseId, revisionId: current };

  await ensurePublishable(tx, courseId, draft);
  const revisionId = await storeRevision(tx, lessonId, draft);
  await tx.updateTable('lesson').set({ revisionId }).where('id', '=', lessonId).execute();
  await tx
    .updateTable('lessonDraft')
    .set((eb) => ({ publishedHash: eb.ref('hash') }))
    .where('lessonId', '=', lessonId)
    .execute();
  await completeUnder(tx, lessonId, revisionId);
  return { courseId, revisionId };
}

export const publishLesson = forTeacher.courses.publishLesson.handler(
  async ({ context, input }) => {
    const { db, teacher } = context;
    const published = await db.transaction().execute((tx) => publishVersion(tx, teacher, input));
    await announceCourse(context, published.courseId);
    return published;
  },
);

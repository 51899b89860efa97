import { refusal, type Inputs } from '@icc/api';
import { homeworkProblems, mediaIdsIn, problemsAtExercise, type HomeworkDraft } from '@icc/domain';
import type { Teacher } from '../../platform/caller';
import { anyOf } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { mapInTurn } from '../../platform/in-turn';
import { ensureCurrent } from '../../platform/versions';
import { draftState } from '../courses/columns';
import { reviseExercises } from '../courses/exercise-revisions';
import { passageProblems } from '../courses/publish';
import { notify } from '../notifications/notify';
import { alreadyInTests } from './apart-from-tests';
import { assign, assigneeIds } from './assignments';
import { oneHomework } from './drafts';

async function publishDraft(
  tx: Database,
  homeworkId: string,
  courseId: string,
  draft: HomeworkDraft,
) {
  const { exercises, dueAt, ...content } = draft;
  const problems = [
    ...homeworkProblems(draft, await mapInTurn(exercises, problemsAtExercise)),
    ...(await passageProblems(exercises)),
    ...(await alreadyInTests(tx, courseId, exercises)),
  ];
  if (problems.length > 0) throw refusal('NOT_PUBLISHABLE', { problems });

  const revisions =
    exercises.length > 0 ? await reviseExercises(tx, { homeworkId }, exercises) : [];
  const { id: revisionId } = await tx
    .insertInto('homeworkRevision')
    .values({ ...content, homeworkId, exerciseRevisionIds: revisions.map(({ id }) => id) })
    .returning('id')
    .executeTakeFirstOrThrow();

  await tx
    .updateTable('homework')
    .set({ revisionId, dueAt })
    .where('id', '=', homeworkId)
    .execute();
  await tx
    .updateTable('homeworkMedia')
    .set({ isPublished: true })
    .where('homeworkId', '=', homeworkId)
    .where('mediaId', '=', anyOf(mediaIdsIn(draft)))
    .execute();
  await markPublished(tx, homeworkId);
}

export const markPublished = (tx: Database, homeworkId: string) =>
  tx
    .updateTable('homeworkDraft')
    .set((eb) => ({ publishedHash: eb.ref('hash') }))
    .where('homeworkId', '=', homeworkId)
    .execute();

/** Returns the students for `announceHomework`. Only those to whom it is new are notified. */
export async function setHomework(
  tx: Database,
  teacher: Teacher,
  { homeworkId, version, recipients }: Inputs['homework']['publishHomework'],
): Promise<string[]> {
  const stored = await oneHomework(tx, teacher, homeworkId)
    .select(['homework.id', 'courseId', 'draft', 'homeworkDraft.version', draftState.as('state')])
    .forNoKeyUpdate(['homework', 'homeworkDraft'])
    .executeTakeFirst();
  const homework = ensureCurrent(stored, { version });
  const before = new Set(await assigneeIds(tx, homeworkId));

  if (homework.state !== 'published') {
    await publishDraft(tx, homeworkId, homework.courseId, homework.draft);
  }
  await assign(tx, teacher, homework, recipients);

  const added = (await assigneeIds(tx, homeworkId)).filter((id) => !before.has(id));
  const classId = recipients.map((recipient) => recipient.classId);
  await notify(tx, { kind: 'homework', classId, subjectId: homeworkId, studentIds: added });
  return [...before, ...added];
}

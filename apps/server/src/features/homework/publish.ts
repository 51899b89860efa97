import { refusal, type Inputs } from '@icc/api';
import { homeworkProblems, mediaIdsIn, type HomeworkDraft, type Problem } from '@icc/domain';
import { sql } from 'kysely';
import type { Teacher } from '../../platform/caller';
import { anyOf } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { ensureCurrent } from '../../platform/versions';
import { draftState } from '../courses/columns';
import { reviseExercises } from '../courses/exercise-revisions';
import { passageProblems } from '../courses/publish';
import { notify } from '../notifications/notify';
import { assign, assigneeIds } from './assignments';
import { oneHomework } from './drafts';

/** A picked exercise keeps its id, by which it is known in a test, whether published or drafted. */
async function testProblems(tx: Database, courseId: string, { exercises }: HomeworkDraft) {
  const { rows } = await sql<{ id: string }>`
    select tested.id
    from lesson, lateral (
      select "exerciseId"::text as id
      from "lessonExercise"
      join "exerciseRevision" on "exerciseRevision".id = "exerciseRevisionId"
      where "lessonRevisionId" = lesson."revisionId" and "isTest"
      union
      select jsonb_path_query(draft, '$.exercises[*] ? (@.isTest == true).id') #>> '{}'
      from "lessonDraft"
      where "lessonId" = lesson.id
    ) as tested
    where lesson."courseId" = ${courseId} and tested.id = any(${exercises.map(({ id }) => id)})
  `.execute(tx);
  return rows.map(({ id }): Problem => ({ code: 'inTest', targetId: id }));
}

async function publishDraft(
  tx: Database,
  homeworkId: string,
  courseId: string,
  draft: HomeworkDraft,
) {
  const { exercises, dueAt, ...content } = draft;
  const problems = [
    ...homeworkProblems(draft),
    ...(await passageProblems(exercises)),
    ...(await testProblems(tx, courseId, draft)),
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
  for (const { classId } of recipients) {
    await notify(tx, { kind: 'homework', classId, subjectId: homeworkId, studentIds: added });
  }
  return [...before, ...added];
}

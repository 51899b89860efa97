import { mediaIdsIn, type HomeworkDraft } from '@icc/domain';
import { taughtHomework } from '../../platform/access';
import type { Teacher } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';
import { ensureEditableCourse } from '../courses/drafts';
import { ensureInstituteMedia } from '../media/ownership';

export const editableHomework = (db: Database, teacher: Teacher) =>
  taughtHomework(db, teacher)
    .innerJoin('homeworkDraft', 'homeworkDraft.homeworkId', 'homework.id')
    .where('homework.archivedAt', 'is', null);

export const oneHomework = (db: Database, teacher: Teacher, homeworkId: string) =>
  editableHomework(db, teacher).where('homework.id', '=', homeworkId);

export async function attachHomeworkMedia(
  tx: Database,
  teacher: Teacher,
  homeworkId: string,
  draft: HomeworkDraft,
) {
  const mediaIds = mediaIdsIn(draft);
  if (mediaIds.length === 0) return;
  await ensureInstituteMedia(tx, teacher.instituteId, mediaIds);
  await tx
    .insertInto('homeworkMedia')
    .values(mediaIds.map((mediaId) => ({ homeworkId, mediaId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function addHomework(
  tx: Database,
  teacher: Teacher,
  courseId: string,
  draft: HomeworkDraft,
) {
  await ensureEditableCourse(tx, teacher, courseId);
  const { id } = await tx
    .insertInto('homework')
    .values({ courseId, authorId: teacher.id })
    .returning('id')
    .executeTakeFirstOrThrow();
  await attachHomeworkMedia(tx, teacher, id, draft);
  return tx
    .insertInto('homeworkDraft')
    .values({ homeworkId: id, draft })
    .returning(['homeworkId as id', 'version'])
    .executeTakeFirstOrThrow();
}

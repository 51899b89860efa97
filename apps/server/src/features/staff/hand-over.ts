import { refusal } from '@icc/api';
import { sql, type Expression } from 'kysely';
import type { Teacher } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';

/**
 * The institute's teachers, held still until the transaction ends. Otherwise two could each leave
 * the institute, or a class, to the other.
 */
export async function lockStaff(tx: Database, instituteId: string) {
  await tx.selectFrom('institute').where('id', '=', instituteId).forNoKeyUpdate().execute();
  return tx
    .selectFrom('user')
    .where('instituteId', '=', instituteId)
    .select(['id', 'isOwner'])
    .execute();
}

/** Archived ones too, as someone must still be able to reach their students' work. */
export const classesTaughtAlone = (db: Database, teacherId: string | Expression<string>) =>
  db
    .selectFrom('classTeacher as own')
    .innerJoin('classTeacher as each', 'each.classId', 'own.classId')
    .where('own.teacherId', '=', teacherId)
    .groupBy('own.classId')
    .having(sql<number>`count(*)`, '=', 1)
    .select('own.classId');

/** Any other homework is reached through the classes that were given it. */
const handOverUnsetHomework = (tx: Database, leaverId: string, authorId: string) =>
  tx
    .updateTable('homework')
    .set({ authorId })
    .where('authorId', '=', leaverId)
    .where(sql<boolean>`not exists (select from assignment where "homeworkId" = homework.id)`)
    .execute();

/**
 * Gives the successor whatever would be left with nobody: ownership, classes taught alone, and
 * unpublished homework. Where only homework is left and no successor is named, the owner gets it.
 */
export async function handOver(
  tx: Database,
  leaver: Pick<Teacher, 'id' | 'instituteId'>,
  successorId: string | undefined,
) {
  const colleagues = (await lockStaff(tx, leaver.instituteId)).filter(({ id }) => id !== leaver.id);
  const owner = colleagues.find(({ isOwner }) => isOwner);
  const classes = await classesTaughtAlone(tx, leaver.id).execute();
  const named = colleagues.find(({ id }) => id === successorId);
  const teacherId = (classes.length > 0 ? named : (named ?? owner))?.id;
  if (!teacherId) throw refusal('HAND_OVER_FIRST');

  await handOverUnsetHomework(tx, leaver.id, teacherId);
  if (!owner) {
    await tx.updateTable('user').set({ isOwner: true }).where('id', '=', teacherId).execute();
  }
  if (classes.length > 0) {
    await tx
      .insertInto('classTeacher')
      .values(classes.map(({ classId }) => ({ classId, teacherId })))
      .execute();
  }
}

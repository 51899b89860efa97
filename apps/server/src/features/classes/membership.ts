import { LIMITS } from '@icc/domain';
import { joinedClasses } from '../../platform/access';
import { now } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { ensureRoom } from '../../platform/routes';

export const membersOf = (db: Database, classId: string) =>
  db.selectFrom('membership').where('classId', '=', classId).where('endedAt', 'is', null);

/** It leaves out a student whom a teacher removed. */
export async function admit(db: Database, classId: string, userId: string) {
  const running = joinedClasses(db, userId).where('class.archivedAt', 'is', null);
  await ensureRoom(db, membersOf(db, classId), LIMITS.studentsPerClass);
  await ensureRoom(db, running, LIMITS.classesPerStudent);
  await db
    .insertInto('membership')
    .values({ classId, userId })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'classId'])
        .doUpdateSet({ status: 'active', endedAt: null })
        .where('membership.status', '=', 'left'),
    )
    .execute();
}

/** False if they were not in the class. */
export async function leave(db: Database, classId: string, userId: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('membership')
    .set({ status: 'left', endedAt: now })
    .where((eb) => eb.and({ classId, userId, status: 'active' }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

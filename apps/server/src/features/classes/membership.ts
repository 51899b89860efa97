import { LIMITS } from '@icc/domain';
import { sql } from 'kysely';
import { joinedClasses } from '../../platform/access';
import { now } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { ensureRoom } from '../../platform/routes';
import { carryHomework } from '../homework/carry';

export const membersOf = (db: Database, classId: string) =>
  db.selectFrom('membership').where('classId', '=', classId).where('endedAt', 'is', null);

const awayUntilNow = sql<string>`
  membership.away + multirange(tstzrange(least(membership."endedAt", now()), now()))`;

/** It leaves out a student whom a teacher removed. */
export async function admit(db: Database, classId: string, userId: string) {
  const running = joinedClasses(db, userId).where('class.archivedAt', 'is', null);
  const everJoined = db
    .selectFrom('membership')
    .where('classId', '=', classId)
    .where('userId', '!=', userId);
  await ensureRoom(db, everJoined, LIMITS.membersPerClass);
  await ensureRoom(db, membersOf(db, classId), LIMITS.studentsPerClass);
  await ensureRoom(db, running, LIMITS.classesPerStudent);
  await db
    .insertInto('membership')
    .values({ classId, userId })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'classId'])
        .doUpdateSet({ status: 'active', endedAt: null, away: awayUntilNow })
        .where('membership.status', '=', 'left'),
    )
    .execute();
  await carryHomework(db, userId);
}

/** False if they were not in the class. */
export async function leave(db: Database, classId: string, userId: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('membership')
    .set({ status: 'left', endedAt: now })
    .where((eb) => eb.and({ classId, userId, status: 'active' }))
    .executeTakeFirst();
  await carryHomework(db, userId);
  return numUpdatedRows > 0;
}

/** No code lets them in from then on. */
export async function remove(db: Database, classId: string, userId: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('membership')
    .set((eb) => ({
      status: 'removed',
      hadLeft: eb('status', '=', 'left').$castTo<boolean>(),
      endedAt: eb.fn.coalesce('endedAt', now),
    }))
    .where((eb) => eb.and({ classId, userId }))
    .where('status', '!=', 'removed')
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** A student who had left comes back by a code, never by the teacher's say. */
export const undoRemoval = (db: Database, classId: string, userId: string): Promise<boolean> =>
  db.transaction().execute(async (tx) => {
    const pardoned = await tx
      .updateTable('membership')
      .set({ status: 'left' })
      .where((eb) => eb.and({ classId, userId, status: 'removed' }))
      .returning('hadLeft')
      .executeTakeFirst();
    if (pardoned && !pardoned.hadLeft) await admit(tx, classId, userId);
    return pardoned !== undefined;
  });

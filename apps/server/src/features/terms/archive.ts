import { studentsOfClass } from '../../platform/audiences';
import { now } from '../../platform/database/columns';
import type { Services } from '../../platform/services';
import { announceClass } from '../classes/taught-class';
import { keepRecordsAtTermEnd } from '../hifz/summary';
import { end } from '../live/open-and-end';
import { announceTimetable } from '../live/sessions';

/** A repeat keeps the first date, from which the days for late work are counted. */
export async function archive(services: Services, classId: string) {
  const { db } = services;
  const openSession = await db.transaction().execute(async (tx) => {
    await keepRecordsAtTermEnd(tx, classId);
    await tx
      .updateTable('class')
      .set({ archivedAt: now })
      .where('id', '=', classId)
      .where('archivedAt', 'is', null)
      .execute();
    await tx
      .deleteFrom('liveSession')
      .where((eb) => eb.and({ classId, status: 'scheduled' }))
      .execute();
    return tx
      .selectFrom('liveSession')
      .where((eb) => eb.and({ classId, status: 'open' }))
      .select('id')
      .executeTakeFirst();
  });

  if (openSession) await end(services, openSession.id);
  await announceTimetable(services, classId);
  await announceClass(services, classId, await studentsOfClass(db, classId));
}

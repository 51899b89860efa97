import type { HifzStudent } from '@icc/api';
import { dateIn } from '@icc/domain';
import { pagesNeeded } from '@icc/hifz';
import { sql } from 'kysely';
import { studentsOfClass } from '../../platform/audiences';
import { now } from '../../platform/database/columns';
import { forTeacher } from '../../platform/routes';
import { membersOf } from '../classes/membership';
import { announceClass, runningClass } from '../classes/taught-class';
import { timeZoneOf } from '../institute/time-zone';
import { theMushaf } from './mushaf';
import { lastPlannedDate, lockRecords, recordsOf, replanned, weekOf } from './record';
import { announceHifz, hifzClassOf } from './teaching';

const routes = forTeacher.hifz;

export const setHifz = routes.setHifz.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  const { id } = await runningClass(db, teacher, input.classId);
  await db
    .updateTable('class')
    .set({ hasHifz: input.isOn, hifzEndedAt: input.isOn ? null : now })
    .where('id', '=', id)
    .where('hasHifz', '!=', input.isOn)
    .execute();
  await announceClass(context, id, await studentsOfClass(db, id));
  return {};
});

const UNPLANNED = { plan: null, pagesNeeded: 0, confirmedUntil: null, portions: [] };

export const hifzClass = routes.hifzClass.handler(async ({ context: { db, teacher }, input }) => {
  const taught = await hifzClassOf(db, teacher, input.classId);
  const timeZone = await timeZoneOf(db, teacher);
  const members = await membersOf(db, taught.id)
    .innerJoin('user', 'user.id', 'membership.userId')
    .orderBy('displayName')
    .select(['user.id', 'displayName'])
    .execute();
  const ids = members.map(({ id }) => id);
  const records = await recordsOf(db, teacher.instituteId, ids).execute();
  const mushaf = await theMushaf();

  const planned = new Map<string, Omit<HifzStudent, 'displayName'>>();
  for (const record of records) {
    const isConfirmed = record.confirmedUntil === lastPlannedDate(record);
    planned.set(record.userId, {
      ...record,
      pagesNeeded: pagesNeeded(mushaf, record.cards, record.plan),
      portions: isConfirmed ? record.portions : await weekOf(record),
    });
  }
  const students = members.map((member) => ({
    ...(planned.get(member.id) ?? UNPLANNED),
    ...member,
  }));
  return { class: taught, today: dateIn(timeZone), students };
});

export const confirmPortions = routes.confirmPortions.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  const { id: classId } = await hifzClassOf(db, teacher, input.classId);
  const studentIds = await studentsOfClass(db, classId);
  await db.transaction().execute(async (trx) => {
    const weeks = [];
    for (const record of await lockRecords(trx, teacher.instituteId, studentIds)) {
      const confirmedUntil = lastPlannedDate(record);
      const { id, portions } = await replanned({ ...record, confirmedUntil });
      weeks.push({ id, confirmedUntil, portions });
    }
    await sql`
      update "hifzRecord" set "confirmedUntil" = week."confirmedUntil", portions = week.portions
      from jsonb_populate_recordset(null::"hifzRecord", ${JSON.stringify(weeks)}) as week
      where "hifzRecord".id = week.id`.execute(trx);
  });
  await announceHifz(context, classId, studentIds);
  return {};
});

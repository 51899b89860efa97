import { setImmediate } from 'node:timers/promises';
import { refusal } from '@icc/api';
import { dateIn, dateOf, dayOf, DAYS_PLANNED, isSamePortion, type Portion } from '@icc/domain';
import { planWeek } from '@icc/hifz';
import { sql, type InferResult } from 'kysely';
import { anyOf } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { theMushaf } from './mushaf';

const watchedKeys = sql<number[]>`array(
  select distinct "wordKey" from slip where "recordId" = "hifzRecord".id and "isWatched" order by 1
)`;

/** Check first that the caller may reach these students. */
export const recordsOf = (db: Database, instituteId: string, studentIds: string[]) =>
  db
    .selectFrom('hifzRecord')
    .innerJoin('institute', 'institute.id', 'hifzRecord.instituteId')
    .where('hifzRecord.instituteId', '=', instituteId)
    .where('hifzRecord.userId', '=', anyOf(studentIds))
    .orderBy('hifzRecord.id')
    .selectAll('hifzRecord')
    .select(['institute.timeZone', watchedKeys.as('watched')]);

export type HifzRecord = InferResult<ReturnType<typeof recordsOf>>[number];

export const lockRecords = (trx: Database, instituteId: string, studentIds: string[]) =>
  recordsOf(trx, instituteId, studentIds).forNoKeyUpdate('hifzRecord').execute();

export const withPortion = (
  record: HifzRecord,
  named: Record<'date' | 'kind', string | null>,
  change: (portion: Portion) => Portion,
): HifzRecord => ({
  ...record,
  portions: record.portions.map((each) => (isSamePortion(each, named) ? change(each) : each)),
});

export const lastPlannedDate = ({ timeZone }: HifzRecord) =>
  dateOf(dayOf(dateIn(timeZone)) + DAYS_PLANNED - 1);

export function ensurePlanned(record: HifzRecord, date: string) {
  if (date > lastPlannedDate(record))
    throw refusal('INVALID_INPUT', { path: 'date', rule: 'planned' });
}

/** It takes milliseconds, so other requests get a turn between the students of a class. */
export async function weekOf(record: HifzRecord) {
  await setImmediate();
  return planWeek(await theMushaf(), record, dateIn(record.timeZone));
}

/** Plans the confirmed days again, from the record as it now stands. */
export async function replanned(record: HifzRecord): Promise<HifzRecord> {
  const today = dateIn(record.timeZone);
  const week = await weekOf(record);
  return {
    ...record,
    portions: week.filter(({ date }) => date <= (record.confirmedUntil ?? '')),
    adjustments: record.adjustments.filter(({ date }) => date >= today),
  };
}

export async function saveRecord(trx: Database, changed: HifzRecord) {
  const { watched } = await trx
    .selectFrom('hifzRecord')
    .where('id', '=', changed.id)
    .select(watchedKeys.as('watched'))
    .executeTakeFirstOrThrow();
  const { id, plan, confirmedUntil, ...record } = await replanned({ ...changed, watched });
  await trx
    .updateTable('hifzRecord')
    .set({
      plan,
      confirmedUntil,
      cards: JSON.stringify(record.cards),
      portions: JSON.stringify(record.portions),
      adjustments: JSON.stringify(record.adjustments),
    })
    .where('id', '=', id)
    .execute();
}

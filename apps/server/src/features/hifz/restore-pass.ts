import { ayatIn, dateIn, dayOf, rangesOf } from '@icc/domain';
import { changeBetween, recite } from '@icc/hifz';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connect';
import { theMushaf } from './mushaf';
import type { HifzRecord } from './record';

const slippedAyat = sql<number[]>`array(
  select "wordKey" / 1000 from slip where "hearingId" = hearing.id
)`;

/** A sabaq whose pass stands is memorised, even if its cards came from a hearing that is now undone. */
export async function restorePass(trx: Database, record: HifzRecord, standingId: string) {
  const standing = await trx
    .selectFrom('hearing')
    .where('id', '=', standingId)
    .select(['kind', 'rating', 'ranges', 'recitedAt', slippedAyat.as('slips')])
    .executeTakeFirstOrThrow();
  const known = new Set(ayatIn(record.cards));
  const ranges = rangesOf(ayatIn(standing.ranges).filter((key) => !known.has(key)));
  const day = dayOf(dateIn(record.timeZone, standing.recitedAt.getTime()));
  const cards = recite(await theMushaf(), record.cards, { ...standing, ranges, day });
  const change = changeBetween(record.cards, cards);
  if (change.added.length === 0) return record;

  await trx.updateTable('hearing').set({ change }).where('id', '=', standingId).execute();
  return { ...record, cards };
}

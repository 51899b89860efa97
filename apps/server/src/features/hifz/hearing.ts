import { ayaOf, ayatIn, dateIn, dayOf, wordKey, type Pin } from '@icc/domain';
import { recite, revert, type Recitation } from '@icc/hifz';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connect';
import { theMushaf } from './mushaf';
import { withPortion, type HifzRecord } from './record';

interface Hearing extends Pick<Recitation, 'kind' | 'rating' | 'ranges'> {
  id: string;
  classId: string;
  teacherId: string | null;
  attemptId: string | null;
  /** That of its portion. */
  date: string | null;
  recitedAt: Date;
  pins: Pin[];
}

/** The one way into the record, from a recording, a live class or a hearing in person. */
export async function addHearing(trx: Database, record: HifzRecord, hearing: Hearing) {
  const { id, classId, teacherId, attemptId, date, kind, rating, ranges } = hearing;
  const recordId = record.id;
  const slips = hearing.pins.flatMap(({ word, atMs, ...correction }) =>
    word ? { hearingId: id, recordId, wordKey: wordKey(word), word: word.text, correction } : [],
  );
  const slipped = slips.map((slip) => slip.wordKey);
  const day = dayOf(dateIn(record.timeZone, hearing.recitedAt.getTime()));
  const cards = recite(await theMushaf(), record.cards, {
    ...hearing,
    day,
    slips: slipped.map(ayaOf),
  });
  const change = {
    removed: record.cards.filter((card) => !cards.includes(card)),
    added: cards.filter((card) => !record.cards.includes(card)),
  };

  const isNew = await trx
    .insertInto('hearing')
    .values({
      ...{ id, recordId, classId, teacherId, attemptId, date, kind, rating, change },
      ranges: JSON.stringify(ranges),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isNew) return record;

  if (slips.length > 0) await trx.insertInto('slip').values(slips).execute();
  if (rating && rating !== 'repeat') {
    await sql`
      update slip set "rightIn" = "rightIn" || ${id}::uuid
      where "recordId" = ${recordId} and "isWatched"
        and "wordKey" / 1000 = any(${ayatIn(ranges)}) and "wordKey" <> all(${slipped})`.execute(
      trx,
    );
  }
  return withPortion({ ...record, cards }, hearing, (portion) => ({ ...portion, rating }));
}

export async function removeHearing(trx: Database, record: HifzRecord, id: string) {
  const hearing = await trx
    .deleteFrom('hearing')
    .where('id', '=', id)
    .returning(['date', 'kind', 'change'])
    .executeTakeFirstOrThrow();
  await sql`
    update slip set "rightIn" = array_remove("rightIn", ${id})
    where "recordId" = ${record.id} and ${id} = any("rightIn")`.execute(trx);
  const cards = revert(record.cards, hearing.change);
  return withPortion({ ...record, cards }, hearing, (portion) => ({ ...portion, rating: null }));
}

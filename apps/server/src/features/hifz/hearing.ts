import { asSent, ayaOf, ayatIn, dateIn, dayOf, wordKey, type Pin } from '@icc/domain';
import { changeBetween, recite, revert, type Recitation } from '@icc/hifz';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connect';
import { theMushaf } from './mushaf';
import { withPortion, type HifzRecord } from './record';
import { restorePass } from './restore-pass';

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

/** The last recited first. A recitation in a lesson or a homework is of no portion, and has none. */
const hearingsOf = (
  trx: Database,
  recordId: string,
  { date, kind }: Pick<Hearing, 'date' | 'kind'>,
) =>
  trx
    .selectFrom('hearing')
    .where('recordId', '=', recordId)
    .where('date', '=', date)
    .where('kind', '=', kind)
    .orderBy('recitedAt', 'desc')
    .orderBy('createdAt', 'desc')
    .select(['id', 'rating', 'change', 'recitedAt'])
    .execute();

/** A word is right again only in a recitation that came after its slip. */
const countAsRight = (trx: Database, recordId: string, hearing: Hearing, slipped: number[]) =>
  sql`
    update slip set "rightIn" = "rightIn" || ${hearing.id}::uuid
    where "recordId" = ${recordId} and "isWatched"
      and "wordKey" / 1000 = any(${ayatIn(hearing.ranges)}) and "wordKey" <> all(${slipped})
      and (select "recitedAt" from hearing where id = "hearingId") <= ${hearing.recitedAt}
  `.execute(trx);

/** The one way into the record, from a recording, a live class or a hearing in person. */
export async function addHearing(trx: Database, record: HifzRecord, hearing: Hearing) {
  const { id, classId, teacherId, attemptId, date, kind, rating, ranges, recitedAt } = hearing;
  const recordId = record.id;
  const slips = hearing.pins.flatMap(({ word, atMs, ...correction }) =>
    word ? { hearingId: id, recordId, wordKey: wordKey(word), word: word.text, correction } : [],
  );
  const slipped = slips.map((slip) => slip.wordKey);
  const others = await hearingsOf(trx, recordId, hearing);
  const isLatest = others.every((other) => other.recitedAt <= recitedAt);
  // A sabaq that was passed, and is now to be repeated, is no longer memorised.
  const overruled = kind === 'sabaq' && rating === 'repeat' ? others : [];
  const before = overruled.reduce((cards, { change }) => revert(cards, change), record.cards);
  const day = dayOf(dateIn(record.timeZone, recitedAt.getTime()));
  const recitation = { ...hearing, day, slips: slipped.map(ayaOf) };
  const cards = isLatest ? recite(await theMushaf(), before, recitation) : record.cards;
  const change = changeBetween(record.cards, cards);

  const isNew = await trx
    .insertInto('hearing')
    .values({
      ...{ id, recordId, classId, teacherId, attemptId, date, kind, rating, change, recitedAt },
      ranges: JSON.stringify(ranges),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isNew) return record;

  if (slips.length > 0) await trx.insertInto('slip').values(slips).execute();
  if (rating && rating !== 'repeat') await countAsRight(trx, recordId, hearing, slipped);
  const heard = { ...record, cards };
  return isLatest ? withPortion(heard, hearing, (portion) => ({ ...portion, rating })) : heard;
}

export async function removeHearing(trx: Database, record: HifzRecord, id: string) {
  const hearing = await trx
    .deleteFrom('hearing')
    .where('id', '=', id)
    .returning(['date', 'kind', 'change', 'attemptId', 'recitedAt'])
    .executeTakeFirstOrThrow();
  await sql`
    update slip set "rightIn" = array_remove("rightIn", ${id})
    where "recordId" = ${record.id} and ${id} = any("rightIn")`.execute(trx);
  const reverted = { ...record, cards: revert(record.cards, hearing.change) };
  const [standing] = await hearingsOf(trx, record.id, hearing);
  const restored = standing ? await restorePass(trx, reverted, standing.id) : reverted;
  const wasLatest = !standing || standing.recitedAt <= hearing.recitedAt;
  return withPortion(restored, hearing, (portion) => {
    const rated = { ...portion, rating: standing?.rating ?? null };
    return hearing.attemptId && wasLatest ? asSent(rated) : rated;
  });
}

import type { HifzSummary } from '@icc/api';
import type { AyaRange } from '@icc/domain';
import { mapOf, type Card, type Mushaf } from '@icc/hifz';
import { sql } from 'kysely';
import { anyOf } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { theMushaf } from './mushaf';

const ayaCount = (ranges: AyaRange[]) =>
  ranges.reduce((count, { from, to }) => count + to - from + 1, 0);

function summaryOf(mushaf: Mushaf, cards: Card[]): HifzSummary {
  const bySura: number[] = [];
  for (const card of cards) bySura[card.sura] = (bySura[card.sura] ?? 0) + ayaCount([card]);
  return {
    ayat: ayaCount(cards),
    suras: mushaf.wholeSuras.filter(({ sura, to }) => bySura[sura] === to).length,
    weakAyat: ayaCount(cards.filter(({ isWeak }) => isWeak)),
    juz: mapOf(mushaf, cards, 0).map((parts) => {
      const known = parts.reduce((count, { firm, due, weak }) => count + firm + due + weak, 0);
      return Math.floor((100 * known) / ayaCount(parts));
    }),
  };
}

const recordsOfMembers = (db: Database, classId: string) =>
  db
    .selectFrom('membership')
    .innerJoin('class', 'class.id', 'membership.classId')
    .innerJoin('course', 'course.id', 'class.courseId')
    .innerJoin('hifzRecord', 'hifzRecord.userId', 'membership.userId')
    .whereRef('hifzRecord.instituteId', '=', 'course.instituteId')
    .where('class.id', '=', classId)
    .where('class.hasHifz', 'is', true)
    .where('membership.endedAt', 'is', null);

/** For a class about to be archived. The records go on without it, and its reports must not. */
export const keepRecordsAtTermEnd = (db: Database, classId: string) =>
  db
    .insertInto('hifzAtTermEnd')
    .columns(['recordId', 'classId', 'cards'])
    .expression(
      recordsOfMembers(db, classId)
        .where('class.archivedAt', 'is', null)
        .select(['hifzRecord.id', 'membership.classId', 'cards']),
    )
    .onConflict((row) =>
      row.columns(['recordId', 'classId']).doUpdateSet({ cards: sql`excluded.cards` }),
    )
    .execute();

/** By student. One who has left, or has no plan, has none. */
export async function hifzSummaries(db: Database, classId: string, studentIds: string[]) {
  const cards = sql<Card[] | null>`case when class."archivedAt" is null then cards else (
    select kept.cards from "hifzAtTermEnd" as kept
    where (kept."recordId", kept."classId") = ("hifzRecord".id, class.id)
  ) end`;
  const records = await recordsOfMembers(db, classId)
    .where('membership.userId', '=', anyOf(studentIds))
    .select(['membership.userId', cards.as('cards')])
    .execute();
  const mushaf = await theMushaf();
  return new Map(records.map(({ userId, cards }) => [userId, cards && summaryOf(mushaf, cards)]));
}

import { ayaOf, dateIn, dayOf, rangesOf, type Correction } from '@icc/domain';
import { knownRanges, mapOf } from '@icc/hifz';
import { sql } from 'kysely';
import { joinedClasses } from '../../platform/access';
import type { Database } from '../../platform/database/connect';
import { prepare } from '../../platform/database/prepare';
import { forStudent, forTeacher, found } from '../../platform/routes';
import { runningClass } from '../classes/taught-class';
import { theMushaf } from './mushaf';
import type { Member } from './teaching';

export const WORDS_IN_PAGE = 50;

interface Watched extends Pick<Correction, 'category' | 'rule' | 'voice'> {
  key: number;
  word: string;
  times: number;
  note: string;
}

const recordRows = prepare<Member & { after: number }>()((db, arg) => {
  // A word keeps the last thing that a teacher said about it, though later slips were only tapped.
  const words = sql<Watched[]>`(select coalesce(json_agg(page), '[]') from (
    select "wordKey" as key, min(word) as word, count(*) as times,
      (array_agg(correction ->> 'category' order by id desc))[1] as category,
      (array_agg(correction ->> 'rule' order by id desc))[1] as rule,
      (array_agg(correction ->> 'text' order by correction ->> 'text' = '', id desc))[1] as note,
      (array_agg(correction -> 'voice' order by "voiceId" is null, id desc))[1] as voice
    from slip
    where "recordId" = "hifzRecord".id and "isWatched" and "wordKey" > ${arg('after')}
    group by "wordKey" order by "wordKey" limit ${sql.lit(WORDS_IN_PAGE + 1)}
  ) as page)`;
  return joinedClasses(db, arg('studentId'))
    .leftJoin('hifzRecord', (join) =>
      join
        .onRef('hifzRecord.userId', '=', 'membership.userId')
        .onRef('hifzRecord.instituteId', '=', 'institute.id'),
    )
    .where('class.id', '=', arg('classId'))
    .where('class.hasHifz', 'is', true)
    .select(['cards', 'timeZone', words.as('words')]);
});

async function readRecord(db: Database, member: Member, after = 0) {
  const row = found((await recordRows(db, { ...member, after }))[0]);
  const [mushaf, cards] = [await theMushaf(), row.cards ?? []];
  const words = row.words
    .slice(0, WORDS_IN_PAGE)
    .flatMap((word) =>
      rangesOf([ayaOf(word.key)]).map((aya) => ({ ...word, aya: mushaf.cited(aya) })),
    );
  return {
    cards,
    map: mapOf(mushaf, cards, dayOf(dateIn(row.timeZone))),
    words,
    next: row.words.length > WORDS_IN_PAGE ? String(words.at(-1)?.key) : null,
  };
}

export const hifzMap = forStudent.hifz.hifzMap.handler(({ context, input }) =>
  readRecord(context.db, input, Number(input.after ?? 0)),
);

/** Its reply has no notes or voices, which stay between a student and the class that gave them. */
export const hifzRecord = forTeacher.hifz.hifzRecord.handler(async ({ context, input }) => {
  await runningClass(context.db, context.teacher, input.classId);
  const record = await readRecord(context.db, input);
  return { ...record, known: knownRanges(record.cards) };
});

import type { Kind } from '@icc/domain';
import { sql } from 'kysely';
import { taughtClasses } from '../../platform/access';
import type { Teacher } from '../../platform/caller';
import { isoTime } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { prepare } from '../../platform/database/prepare';
import { forTeacher } from '../../platform/routes';
import { attemptSource } from '../work/source';
import { PAGE_SIZE, placeOf, rowAt, toPage } from './paging';
import { itemsToReview } from './review-item';

const BEFORE_ALL = '0_00000000-0000-0000-0000-000000000000';
/** The one to mark, the two that the console loads ahead, and the one that then moves up. */
const READY = 4;

/** The status is a literal, so that a prepared plan can use the partial index. */
const waitingInClass = (db: Database) =>
  db
    .selectFrom('attempt')
    .where('attempt.classId', '=', sql.ref<string>('class.id'))
    .where(sql<boolean>`attempt.status = 'awaitingReview' and not attempt."isReplaced"`);

interface Asked {
  teacherId: string;
  after: string;
  classId?: string;
  homeworkId?: string;
  kind?: Kind;
}

/** Each class gives its own oldest page, so the cost doesn't grow with the queue. */
const queuePage = prepare<Asked>()((db, arg) => {
  const [homeworkId, kind] = [sql`${arg('homeworkId')}::uuid`, sql`${arg('kind')}::text`];
  const isAskedFor = sql<boolean>`
    (${homeworkId} is null or attempt."exerciseRevisionId" = any(array(
      select id from "exerciseRevision" where "homeworkId" = ${homeworkId}
    )))
    and (${kind} is null or ${kind} = (
      select kind from "exerciseRevision" where id = attempt."exerciseRevisionId"
    ))`;

  const oldestOfClass = waitingInClass(db)
    .where(sql<boolean>`(attempt."receivedAt", attempt.id) > ${rowAt(arg('after'))}`)
    .where(isAskedFor)
    .orderBy('attempt.receivedAt')
    .orderBy('attempt.id')
    .limit(sql.lit(PAGE_SIZE + 1))
    .select(['attempt.id', 'take', 'userId', 'exerciseRevisionId', 'receivedAt']);

  const page = taughtClasses(db, arg('teacherId'))
    .where(sql<boolean>`(class.id = ${arg('classId')}::uuid) is not false`)
    .crossJoinLateral(oldestOfClass.as('waiting'))
    .orderBy('waiting.receivedAt')
    .orderBy('waiting.id')
    .limit(sql.lit(PAGE_SIZE + 1))
    .selectAll('waiting')
    .select(['class.name as className', 'course.language as courseLanguage']);

  return db
    .selectFrom(page.as('page'))
    .orderBy('page.receivedAt')
    .orderBy('page.id')
    .select(['page.id as attemptId', 'take', 'className', 'courseLanguage'])
    .select((eb) => [
      eb
        .selectFrom('user')
        .whereRef('user.id', '=', 'page.userId')
        .select('displayName')
        .$asScalar()
        .$notNull()
        .as('studentName'),
      eb
        .selectFrom('exerciseRevision')
        .whereRef('exerciseRevision.id', '=', 'page.exerciseRevisionId')
        .select(attemptSource.as('source'))
        .$asScalar()
        .$notNull()
        .as('source'),
      isoTime(eb.ref('page.receivedAt')).as('receivedAt'),
      placeOf(eb.ref('page.receivedAt'), eb.ref('page.id')).as('place'),
    ]);
});

export const reviewQueue = forTeacher.review.reviewQueue.handler(
  async ({ context: { db, teacher }, input: { after = BEFORE_ALL, ...filters } }) => {
    const { rows, next } = toPage(
      await queuePage(db, { ...filters, after, teacherId: teacher.id }),
    );
    const firstIds = rows.slice(0, READY).map(({ attemptId }) => attemptId);
    const ready = after === BEFORE_ALL ? await itemsToReview(db, teacher, firstIds) : [];
    return { entries: rows, ready, next };
  },
);

const groupRows = prepare<{ teacherId: string }>()((db, arg) => {
  const byExercise = waitingInClass(db)
    .groupBy('exerciseRevisionId')
    .select(['exerciseRevisionId', sql<number>`count(*)`.as('waiting')]);

  return taughtClasses(db, arg('teacherId'))
    .crossJoinLateral(byExercise.as('counted'))
    .innerJoin('exerciseRevision', 'exerciseRevision.id', 'counted.exerciseRevisionId')
    .leftJoin('homework', 'homework.id', 'exerciseRevision.homeworkId')
    .leftJoin('homeworkRevision', 'homeworkRevision.id', 'homework.revisionId')
    .groupBy(['class.id', 'course.id', 'homeworkRevision.id', 'exerciseRevision.kind'])
    .orderBy('class.name')
    .select(['class.id as classId', 'class.name as className', 'course.language as courseLanguage'])
    .select(['homeworkRevision.homeworkId', 'homeworkRevision.title', 'exerciseRevision.kind'])
    .select(sql<number>`sum(waiting)`.as('waiting'));
});

export async function waitingGroups(db: Database, teacher: Teacher) {
  const rows = await groupRows(db, { teacherId: teacher.id });
  return rows.map(({ homeworkId: id, title, ...group }) => ({
    ...group,
    homework: id && title ? { id, title } : null,
  }));
}

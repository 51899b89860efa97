import type { Inputs, Submission } from '@icc/api';
import { sql } from 'kysely';
import { everJoinedClasses } from '../../platform/access';
import { prepare } from '../../platform/database/prepare';
import { forStudent } from '../../platform/routes';
import { closingTime, deliveryColumns, takesWork, type Delivery } from '../work/delivery';
import { receiveSubmission, withAttempts, type MarkedSubmission } from '../work/receive-submission';
import { exercisesJson } from './columns';

const closedAt = closingTime('homework.archivedAt', 'assignment.withdrawnAt');

const intakeForHomework = prepare<Inputs['homework']['submitHomework']>()((db, arg) =>
  everJoinedClasses(db, arg('studentId'))
    .innerJoin('assignment', 'assignment.classId', 'class.id')
    .innerJoin('homework', 'homework.id', 'assignment.homeworkId')
    .innerJoin('homeworkRevision', 'homeworkRevision.homeworkId', 'homework.id')
    .where('class.id', '=', arg('classId'))
    .where('homeworkRevision.id', '=', arg('homeworkRevisionId'))
    .where(sql<boolean>`(assignment."studentId" = membership."userId") is not false`)
    .where(takesWork(closedAt, 'homeworkRevision.publishedAt'))
    .select(['homework.id as homeworkId', 'homeworkRevision.id as revisionId'])
    .select([...deliveryColumns(closedAt), exercisesJson.as('questions')])
    .orderBy('afterClosing')
    .limit(1),
);

interface HandIn extends Delivery, MarkedSubmission {
  homeworkId: string;
  revisionId: string;
}

/** A unique index lets one hand-in count, so of two that race the other is kept as surplus. */
const storeHandIn = prepare<HandIn>()<Submission>((db, arg) => {
  const insert = (isSurplus: boolean) => sql`
    insert into submission (
      id, "userId", "classId", "homeworkId", "homeworkRevisionId",
      score, "isFinal", "isSurplus", "afterClosing", "finishedAt"
    )
    select
      ${arg('id')}, ${arg('studentId')}, ${arg('classId')}, ${arg('homeworkId')}, ${arg('revisionId')},
      ${arg('percent')}, ${arg('isFinal')}, ${sql.lit(isSurplus)}, ${arg('afterClosing')}, ${arg('finishedAt')}`;

  return withAttempts(
    db,
    arg('attempts'),
    sql`
      counted as (${insert(false)} on conflict do nothing returning *),
      surplus as (${insert(true)} where not exists (select from counted) returning *),
      stored as (table counted union all table surplus)`,
  );
});

export const submitHomework = forStudent.homework.submitHomework.handler(
  async ({ context, input }) => {
    const [intake] = await intakeForHomework(context.db, input);
    if (!intake) return receiveSubmission(context, input);
    return receiveSubmission(context, input, {
      ...intake,
      store: (marked) => storeHandIn(context.db, { ...intake, ...marked }),
    });
  },
);

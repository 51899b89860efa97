import type { Feedback, PastTake } from '@icc/api';
import { sql, type Expression } from 'kysely';
import { isoTime } from '../../platform/database/columns';

const EARLIER_TAKES_SHOWN = 10;

export const teacherName = sql<string | null>`(
  select "displayName" from "user" as teacher where teacher.id = feedback."teacherId"
)`;

const feedbackOn = (attemptId: Expression<unknown>, take: Expression<unknown>) => sql`(
  select json_build_object(
    'id', feedback.id,
    'teacherName', ${teacherName},
    'grade', feedback.grade,
    'isHandedBack', feedback."isHandedBack",
    'text', feedback.text,
    'voice', feedback.voice,
    'pins', feedback.pins,
    'createdAt', ${isoTime(sql.ref('feedback.createdAt'))},
    'isSeen', feedback."seenAt" is not null
  )
  from feedback
  where feedback."attemptId" = ${attemptId} and feedback.take = ${take}
    and feedback."withdrawnAt" is null
)`;

export const attemptFeedback = sql<Feedback | null>`
  case when attempt.status in ('graded', 'handedBack')
    then ${feedbackOn(sql.ref('attempt.id'), sql.ref('attempt.take'))}
  end`;

/** Practice may be tried again unasked, which makes another attempt rather than a past take. */
const isSameQuestion = sql`
  other."userId" = attempt."userId"
  and other."exerciseRevisionId" = attempt."exerciseRevisionId"
  and other."classId" = attempt."classId"
  and other."submissionId" is not distinct from attempt."submissionId"`;

export const earlierTakes = sql<PastTake[] | null>`case when attempt.take > 1 then (
  select json_agg(json_build_object(
    'id', past.id,
    'take', past.take,
    'answer', past.answer,
    'feedback', case when not past."isSurplus"
      then ${feedbackOn(sql.ref('past.attemptId'), sql.ref('past.take'))}
    end
  ) order by past.take desc)
  from (
    select aside.id, aside."attemptId", aside.take, aside.answer, aside."isSurplus"
    from attempt as other join "pastTake" as aside on aside."attemptId" = other.id
    where ${isSameQuestion}
    union all
    select other.id, other.id, other.take, other.answer, false
    from attempt as other
    where ${isSameQuestion} and other.take < attempt.take
      and other.status in ('graded', 'handedBack')
    order by take desc limit ${sql.lit(EARLIER_TAKES_SHOWN)}
  ) as past
) end`;

/**
 * The class in which its student now finds the query's `attempt`. After a move or a new term, that
 * is another of the same course. Null once they have left the course.
 */
export const presentClassId = sql<string | null>`(
  select present.id
  from class as "doneIn"
  join class as present on present."courseId" = "doneIn"."courseId"
  join membership as seat on seat."classId" = present.id
  where "doneIn".id = attempt."classId" and seat."userId" = attempt."userId" and seat."endedAt" is null
  order by present."archivedAt" is not null, present.id <> "doneIn".id, seat."joinedAt" desc
  limit 1
)`;

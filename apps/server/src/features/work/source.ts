import type { WorkSource } from '@icc/api';
import { sql } from 'kysely';

/** What an attempt was done for, under its present title. Needs only its `exerciseRevision`. */
export const attemptSource = sql<WorkSource>`coalesce(
  (
    select json_build_object(
      'type', case when "exerciseRevision"."isTest" then 'test' else 'practice' end,
      'id', owner.id,
      'title', present.title
    )
    from lesson as owner
    join "lessonRevision" as present on present.id = owner."revisionId"
    where owner.id = "exerciseRevision"."lessonId"
  ),
  (
    select json_build_object('type', 'homework', 'id', owner.id, 'title', present.title)
    from homework as owner
    join "homeworkRevision" as present on present.id = owner."revisionId"
    where owner.id = "exerciseRevision"."homeworkId"
  ),
  (
    select json_build_object('type', owner.kind, 'id', owner.id, 'title', owner.title)
    from "sentPortion" as owner where owner.id = "exerciseRevision"."portionId"
  )
)`;

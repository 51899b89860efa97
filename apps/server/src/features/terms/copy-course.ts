import { LIMITS } from '@icc/domain';
import { sql } from 'kysely';
import { editableCourses } from '../../platform/access';
import type { Database } from '../../platform/database/connect';
import { ensureRoom, forTeacher, found } from '../../platform/routes';
import { announceDraft } from '../courses/announce';
import { exerciseRevisionJson } from '../courses/exercise-revisions';

/** Drafts, and what is published now. As one statement, it sees no colleague's edit halfway. */
function copyLessons(tx: Database, fromId: string, toId: string) {
  // A copy's id follows from its original's, so that rows find each other without a lookup.
  const twin = (column: string) => sql`md5(${toId}::text || ${sql.ref(column)})::uuid`;

  return sql`
    with source as (select * from lesson where "courseId" = ${fromId} and "archivedAt" is null),
    asked as (
      select "lessonExercise".* from source join "lessonExercise" on "lessonRevisionId" = "revisionId"
    ),
    lessons as (
      insert into lesson (id, "courseId", position, "revisionId")
      select ${twin('id')}, ${toId}, position, ${twin('revisionId')} from source
    ),
    drafts as (
      insert into "lessonDraft" ("lessonId", draft, "publishedHash")
      select ${twin('lessonId')}, draft, "publishedHash"
      from "lessonDraft" where "lessonId" in (select id from source)
    ),
    revisions as (
      insert into "lessonRevision" (id, "lessonId", title, "blockIds", "hasTest", tries, minutes, blocks)
      select ${twin('id')}, ${twin('lessonId')}, title, "blockIds", "hasTest", tries, minutes, blocks
      from "lessonRevision" where id in (select "revisionId" from source)
    ),
    exercises as (
      insert into "exerciseRevision"
      select copied.* from "exerciseRevision", jsonb_populate_record("exerciseRevision", jsonb_build_object(
        'id', ${twin('exerciseRevision.id')},
        'lessonId', ${twin('exerciseRevision.lessonId')},
        -- With the answers that teachers have accepted since.
        'key', ${exerciseRevisionJson} -> 'key'
      )) as copied
      where "exerciseRevision".id in (select "exerciseRevisionId" from asked)
    ),
    places as (
      insert into "lessonExercise" ("lessonRevisionId", position, "exerciseRevisionId")
      select ${twin('lessonRevisionId')}, position, ${twin('exerciseRevisionId')} from asked
    )
    insert into "lessonMedia" ("lessonId", "mediaId", "isPublished")
    select ${twin('lessonId')}, "mediaId", "isPublished"
    from "lessonMedia" where "lessonId" in (select id from source)
  `.execute(tx);
}

export const copyCourse = forTeacher.terms.copyCourse.handler(async ({ context, input }) => {
  const copy = await context.db.transaction().execute(async (tx) => {
    const courses = editableCourses(tx, context.teacher);
    const original = courses
      .where('id', '=', input.courseId)
      .select(['instituteId', 'description', 'language']);
    const details = { ...found(await original.executeTakeFirst()), title: input.title };
    await ensureRoom(tx, courses, LIMITS.coursesPerInstitute);

    const { id } = await tx
      .insertInto('course')
      .values(details)
      .returning('id')
      .executeTakeFirstOrThrow();
    await copyLessons(tx, input.courseId, id);
    return { id };
  });
  await announceDraft(context, copy.id);
  return copy;
});

import type { Course, DraftState } from '@icc/api';
import { expressionBuilder, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { DB } from '../../platform/database/tables';

const eb = expressionBuilder<DB, 'course'>();

export const courseJson = jsonBuildObject({
  id: eb.ref('course.id'),
  title: eb.ref('course.title'),
  description: eb.ref('course.description'),
  language: eb.ref('course.language'),
}).$castTo<Course>();

export const draftState = sql<DraftState>`
  case
    when "publishedHash" is null then 'draft'
    when "publishedHash" = hash then 'published'
    else 'changed'
  end`;

/** Rows that the list leaves out, as when a colleague has just added one, go last. */
export const positionIn = (ids: string[]) =>
  sql<number>`coalesce(array_position(${ids}::uuid[], id), greatest(position, ${ids.length + 1}))`;

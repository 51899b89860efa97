import { sql } from 'kysely';

// Progress follows a student to their next class, where their former teacher may not follow it.
// Both of these need `membership` and its `class`.

/** When the student left or the class was archived; null until then. */
export const partedAt = sql<Date | null>`least(membership."endedAt", class."archivedAt")`;

/** Whether this class's teachers may know of the query's `submission`. */
export const isKnownHere = sql<boolean>`(
  submission."classId" = class.id or (submission."receivedAt" > ${partedAt}) is not true
)`;

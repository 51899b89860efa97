import { sql } from 'kysely';
import type { Database } from './database/connect';

// The users whose devices should hear of a change.

const members = (db: Database) =>
  db
    .selectFrom('membership')
    .innerJoin('class', 'class.id', 'membership.classId')
    .where('membership.endedAt', 'is', null)
    .select('membership.userId as id');

const teachers = (db: Database, instituteId: string) =>
  db.selectFrom('user').where('instituteId', '=', instituteId).select('id');

async function idsOf(users: { execute(): Promise<{ id: string }[]> }) {
  return (await users.execute()).map(({ id }) => id);
}

export const teachersOfInstitute = (db: Database, instituteId: string) =>
  idsOf(teachers(db, instituteId));

export const teachersOfClass = (db: Database, classId: string) =>
  idsOf(db.selectFrom('classTeacher').where('classId', '=', classId).select('teacherId as id'));

/** The same, for the query's `class`. */
export const classTeacherIds = sql<string[]>`array(
  select "teacherId" from "classTeacher" where "classId" = class.id
)`;

export const studentsOfClass = (db: Database, classId: string) =>
  idsOf(members(db).where('class.id', '=', classId));

export const everyoneInCourse = (db: Database, instituteId: string, courseId: string) =>
  idsOf(members(db).where('class.courseId', '=', courseId).union(teachers(db, instituteId)));

export const everyoneInInstitute = (db: Database, instituteId: string) =>
  idsOf(
    members(db)
      .innerJoin('course', 'course.id', 'class.courseId')
      .where('course.instituteId', '=', instituteId)
      .union(teachers(db, instituteId)),
  );

import { sql, type QueryCreator } from 'kysely';
import type { Teacher } from './caller';
import type { Operand } from './database/prepare';
import type { DB } from './database/tables';

// Who may reach which rows. Each is the start of a query, and serves lists and single rows alike.

type From = QueryCreator<DB>;

/** The teacher included. */
export const colleagues = (db: From, { instituteId }: Teacher) =>
  db
    .selectFrom('user')
    .innerJoin('account', 'account.id', 'user.authSubject')
    .where('user.instituteId', '=', instituteId)
    .orderBy('user.displayName');

/** Every teacher of an institute may edit all of its courses, and restore deleted ones. */
export const instituteCourses = (db: From, { instituteId }: Teacher) =>
  db.selectFrom('course').where('course.instituteId', '=', instituteId);

export const editableCourses = (db: From, teacher: Teacher) =>
  instituteCourses(db, teacher).where('course.archivedAt', 'is', null);

export const instituteLessons = (db: From, teacher: Teacher) =>
  editableCourses(db, teacher).innerJoin('lesson', 'lesson.courseId', 'course.id');

export const editableLessons = (db: From, teacher: Teacher) =>
  instituteLessons(db, teacher)
    .innerJoin('lessonDraft', 'lessonDraft.lessonId', 'lesson.id')
    .where('lesson.archivedAt', 'is', null);

/** Students and their work are reached only through these. An owner has no wider right. */
export const taughtClasses = (db: From, teacherId: Operand) =>
  db
    .selectFrom('classTeacher')
    .innerJoin('class', 'class.id', 'classTeacher.classId')
    .innerJoin('course', 'course.id', 'class.courseId')
    .where('classTeacher.teacherId', '=', teacherId)
    .where('course.archivedAt', 'is', null);

/** Those that are not archived, to which new things can be set. */
export const runningClasses = (db: From, teacherId: Operand) =>
  taughtClasses(db, teacherId).where('class.archivedAt', 'is', null);

/** Past and present, as the teacher keeps the work of a student who has left. */
export const taughtStudents = (db: From, teacherId: Operand) =>
  taughtClasses(db, teacherId)
    .innerJoin('membership', 'membership.classId', 'class.id')
    .innerJoin('user', 'user.id', 'membership.userId');

/** Including those that have ended, which only take late work. */
export const everJoinedClasses = (db: From, studentId: Operand) =>
  db
    .selectFrom('membership')
    .innerJoin('class', 'class.id', 'membership.classId')
    .innerJoin('course', 'course.id', 'class.courseId')
    .where('membership.userId', '=', studentId);

export const joinedClasses = (db: From, studentId: Operand) =>
  everJoinedClasses(db, studentId)
    .innerJoin('institute', 'institute.id', 'course.instituteId')
    .where('membership.endedAt', 'is', null)
    .where('course.archivedAt', 'is', null);

/** The published lessons of a student's classes, each with its current revision. */
export const openLessons = (db: From, studentId: Operand) =>
  joinedClasses(db, studentId)
    .innerJoin('lesson', 'lesson.courseId', 'course.id')
    .innerJoin('lessonRevision', 'lessonRevision.id', 'lesson.revisionId')
    .where('lesson.archivedAt', 'is', null);

/** A homework is its author's, and that of whoever teaches a class to which it was set. */
export const taughtHomework = (db: From, teacher: Teacher) =>
  editableCourses(db, teacher).innerJoin('homework', 'homework.courseId', 'course.id')
    .where(sql<boolean>`(homework."authorId" = ${teacher.id} or homework.id in (
      select "homeworkId" from assignment join "classTeacher" using ("classId")
      where "teacherId" = ${teacher.id}
    ))`);

/** What the assistant drafted is for the teacher who asked, and nobody else. */
export const ownDrafts = (db: From, teacher: Teacher) =>
  editableCourses(db, teacher)
    .innerJoin('assistantDraft', 'assistantDraft.courseId', 'course.id')
    .where('assistantDraft.teacherId', '=', teacher.id);

export const fallsDueAt = sql`greatest(homework."dueAt", assignment."assignedAt")`;

/** Whether `assignment` gives `homework` to `membership`. A newcomer is spared what was due already. */
export const reachesMember = sql<boolean>`(
  assignment."homeworkId" = homework.id and assignment."classId" = membership."classId"
  and assignment."withdrawnAt" is null and homework."archivedAt" is null
  and coalesce(
    assignment."studentId" = membership."userId",
    membership."joinedAt" <= ${fallsDueAt}
  )
)`;

export const wasThereWhenDue = sql<boolean>`not membership.away @> ${fallsDueAt}`;

/** A student who comes back is spared what fell due in their absence. */
export const wasSetToMember = sql<boolean>`(${reachesMember} and ${wasThereWhenDue})`;

export const isSetToMember = sql<boolean>`(${wasSetToMember} and membership."endedAt" is null)`;

/** What a student is set, and what they handed in, which stays theirs to read if it is deleted. */
export const openHomework = (db: From, studentId: Operand) =>
  joinedClasses(db, studentId).innerJoin('homework', 'homework.courseId', 'course.id')
    .where(sql<boolean>`(
      exists (select from assignment where ${isSetToMember})
      or exists (select from submission where "homeworkId" = homework.id and "userId" = membership."userId")
    )`);

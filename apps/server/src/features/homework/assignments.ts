import { refusal, type Recipient } from '@icc/api';
import { sql } from 'kysely';
import {
  isSetToMember,
  runningClasses,
  taughtClasses,
  taughtStudents,
} from '../../platform/access';
import { teachersOfInstitute } from '../../platform/audiences';
import type { Teacher } from '../../platform/caller';
import { anyOf, now } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import type { Services } from '../../platform/services';

export const taughtClassIds = (db: Database, teacher: Teacher) =>
  taughtClasses(db, teacher.id).select('class.id');

/** What was set to an archived class stays as it was. */
export const runningClassIds = (db: Database, teacher: Teacher) =>
  runningClasses(db, teacher.id).select('class.id');

/** The members who are set a homework now. */
export const assignees = (db: Database, homeworkId: string) =>
  db
    .selectFrom(['homework', 'assignment', 'membership'])
    .where('homework.id', '=', homeworkId)
    .where(isSetToMember)
    .select('membership.userId')
    .distinct();

export const assigneeIds = async (db: Database, homeworkId: string) =>
  (await assignees(db, homeworkId).execute()).map(({ userId }) => userId);

export const recipientsOf = (db: Database, teacher: Teacher, homeworkId: string) =>
  db
    .selectFrom('assignment')
    .where('homeworkId', '=', homeworkId)
    .where('classId', 'in', runningClassIds(db, teacher))
    .where('withdrawnAt', 'is', null)
    .groupBy('classId')
    .select('classId')
    .select(
      sql<string[] | null>`array_agg("studentId") filter (where "studentId" is not null)`.as(
        'studentIds',
      ),
    )
    .execute();

async function ensureOwnRecipients(
  tx: Database,
  teacher: Teacher,
  courseId: string,
  recipients: Recipient[],
) {
  const classIds = recipients.map(({ classId }) => classId);
  const classes = await runningClasses(tx, teacher.id)
    .where('class.id', '=', anyOf(classIds))
    .select('class.courseId')
    .execute();
  if (classes.length < classIds.length) throw refusal('NOT_FOUND');
  if (classes.some((taught) => taught.courseId !== courseId)) {
    throw refusal('INVALID_INPUT', { path: 'recipients', rule: 'sameCourse' });
  }

  const members = await taughtStudents(tx, teacher.id)
    .where('user.id', '=', anyOf(recipients.flatMap(({ studentIds }) => studentIds ?? [])))
    .select(['membership.classId', 'membership.userId'])
    .execute();
  const known = new Set(members.map(({ classId, userId }) => classId + userId));
  const namesOutsider = ({ classId, studentIds }: Recipient) =>
    studentIds?.some((id) => !known.has(classId + id));
  if (recipients.some(namesOutsider)) throw refusal('NOT_FOUND');
}

/** Replaces the recipients among this teacher's classes, and leaves a colleague's alone. */
export async function assign(
  tx: Database,
  teacher: Teacher,
  homework: { id: string; courseId: string },
  recipients: Recipient[],
) {
  await ensureOwnRecipients(tx, teacher, homework.courseId, recipients);
  await tx
    .updateTable('assignment')
    .set({ withdrawnAt: now })
    .where('homeworkId', '=', homework.id)
    .where('classId', 'in', runningClassIds(tx, teacher))
    .where('withdrawnAt', 'is', null)
    .execute();

  const rows = recipients.flatMap(({ classId, studentIds }) =>
    (studentIds ?? [null]).map((studentId) => ({ homeworkId: homework.id, classId, studentId })),
  );
  await sql`
    insert into assignment ("homeworkId", "classId", "studentId")
    select distinct "homeworkId", "classId", "studentId"
    from jsonb_populate_recordset(null::assignment, ${JSON.stringify(rows)})
    on conflict ("homeworkId", "classId", "studentId") do update set "withdrawnAt" = null
  `.execute(tx);
}

/** Call it after the commit, with the students whose screens may have changed. */
export async function announceHomework(
  { db, bus, teacher }: Services & { teacher: Teacher },
  studentIds: string[],
) {
  const teacherIds = await teachersOfInstitute(db, teacher.instituteId);
  bus.announce([...studentIds, ...teacherIds], { topic: 'homework' });
}

import { sql, type Expression } from 'kysely';
import { classTeacherIds } from '../../platform/audiences';

export interface Sender {
  studentId: string;
  classId: string;
}

/** Where a piece of work goes, whatever it answers. */
export interface Delivery extends Sender {
  courseId: string;
  teacherIds: string[];
  afterClosing: boolean;
}

/** The first of these columns, the student's leaving, and the class's or course's end; else null. */
export const closingTime = (...columns: string[]) =>
  sql`least(${sql.join(['membership.endedAt', 'class.archivedAt', 'course.archivedAt', ...columns].map((name) => sql.ref(name)))})`;

/** A phone can be offline for weeks, so what was published before closing takes work for 60 days. */
export function takesWork(closedAt: Expression<unknown>, publishedAt?: string) {
  const published = publishedAt ? sql.ref(publishedAt) : sql`null`;
  return sql<boolean>`(${closedAt} >= greatest(${published}, now() - interval '60 days')) is not false`;
}

export const deliveryColumns = (closedAt: Expression<unknown>) =>
  [
    'membership.userId as studentId',
    'class.id as classId',
    'course.id as courseId',
    sql<boolean>`${closedAt} is not null`.as('afterClosing'),
    classTeacherIds.as('teacherIds'),
  ] as const;

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** A device's clock may be set wrong, but it still tells how long the work waited. */
export function finishTime({ finishedAt, sentAt }: { finishedAt: number; sentAt: number }): Date {
  const waited = sentAt - finishedAt;
  // Anything else means that the clock was changed in between.
  return new Date(Date.now() - (waited > 0 && waited < YEAR_MS ? waited : 0));
}

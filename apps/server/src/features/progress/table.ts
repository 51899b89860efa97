import { concernsAbout, fullCell } from '@icc/domain';
import { sql } from 'kysely';
import type { Teacher } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';
import { prepare, type Operand } from '../../platform/database/prepare';
import { forTeacher } from '../../platform/routes';
import { taughtClass } from '../classes/taught-class';
import { lessonsOf } from './class-lessons';
import { recentlyMissed } from './duties';
import { daysSince, storedCells, toCells } from './lesson-cells';

/** A whole class, or one of its students. */
export interface Scope {
  classId: string;
  studentId?: string;
}

export const isInScope = (studentId: Operand<string | undefined>) =>
  sql<boolean>`(membership."userId" = ${studentId ?? null}::uuid) is not false`;

const membersWithCells = prepare<Scope & { lessonIds: string[] }>()((db, arg) =>
  db
    .selectFrom('membership')
    .innerJoin('class', 'class.id', 'membership.classId')
    .innerJoin('user', 'user.id', 'membership.userId')
    .where('class.id', '=', arg('classId'))
    .where(isInScope(arg('studentId')))
    .orderBy('displayName')
    .select(['user.id', 'displayName', 'status', storedCells(arg('lessonIds')).as('stored')])
    .select(daysSince(sql`greatest("joinedAt", upper(away))`).as('memberDays')),
);

/** Refuses a class that this teacher doesn't teach. */
export async function tableOf(db: Database, teacher: Teacher, scope: Scope) {
  const taught = await taughtClass(db, teacher, scope.classId);
  const lessons = await lessonsOf(db, taught);
  const [missed] = await recentlyMissed(db, scope);
  const members = await membersWithCells(db, { ...scope, lessonIds: lessons.map(({ id }) => id) });

  const students = members.map(({ id, displayName, status, stored, memberDays }) => {
    const cells = toCells(stored, lessons.length);
    const inFull = cells.map(fullCell);
    const unfinished = lessons.filter((_lesson, at) => inFull[at]?.[0] !== 'completed');
    const waitedDays = Math.max(0, ...unfinished.map(({ openDays }) => openDays));
    const signs = {
      cells: inFull,
      homework: missed?.homework?.[id],
      classes: missed?.classes?.[id],
      idleDays: Math.min(waitedDays, memberDays, stored?.quietDays ?? memberDays),
    };
    const isStudying = status === 'active' && !taught.isArchived;
    return { id, displayName, status, cells, concerns: isStudying ? concernsAbout(signs) : [] };
  });
  return { class: taught, lessons, students };
}

export const progressTable = forTeacher.progress.progressTable.handler(({ context, input }) =>
  tableOf(context.db, context.teacher, input),
);

import { contract, refusal } from '@icc/api';
import { isRecord } from '@icc/domain';
import { implement } from '@orpc/server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Expression } from 'kysely';
import { authenticate, ownStudent } from './caller';
import { countOf } from './database/columns';
import type { Database } from './database/connect';
import type { Services } from './services';

export interface RequestContext extends Services {
  request: FastifyRequest;
  reply: FastifyReply;
}

// A handler can only be written on one of these, or on that of one-trip.ts, so no route lacks an
// audience. Which rows that audience may reach is said by the filters in access.ts.

export const forAnyone = implement(contract).$context<RequestContext>();

export const callerIn = (context: RequestContext) =>
  authenticate(context, context.request.headers.authorization);

export const forAccount = forAnyone.use(async ({ context, next }) =>
  next({ context: { caller: await callerIn(context) } }),
);

export const forTeacher = forAnyone.use(async ({ context, next }) => {
  const caller = await callerIn(context);
  return next({ context: { caller, teacher: found(caller.teacher) } });
});

/** The input's `studentId` must be one of the signed-in account's students. */
export const forStudent = forAnyone.use(async ({ context, next }, input) => {
  const caller = await callerIn(context);
  ownStudent(caller, isRecord(input) && input.studentId);
  return next({ context: { caller } });
});

/** Missing and forbidden answer alike. */
export function found<T>(row: T | null | undefined): T {
  if (row === null || row === undefined) throw refusal('NOT_FOUND');
  return row;
}

/** Refuses to add to rows that have reached their limit. */
export async function ensureRoom(db: Database, rows: Expression<unknown>, limit: number) {
  const { used } = await db.selectNoFrom(countOf(rows).as('used')).executeTakeFirstOrThrow();
  if (used >= limit) throw refusal('LIMIT_REACHED', { limit });
}

import { refusal } from '@icc/api';
import { LIMITS } from '@icc/domain';
import { colleagues } from '../../platform/access';
import type { Teacher } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';
import type { RateLimit } from '../../platform/rate-limits';
import { ensureRoom, forTeacher, found } from '../../platform/routes';
import { eraseUsers } from '../accounts/erase';
import { invite } from '../accounts/invitations';
import { confirmPassword } from '../accounts/passwords';
import { announceStaff } from './announce';
import { handOver, lockStaff } from './hand-over';

const INVITATIONS: RateLimit = { name: 'invitations', times: 100, minutes: 60 };

const routes = forTeacher.use(async ({ context, next }) => {
  if (!context.teacher.isOwner) throw refusal('NOT_FOUND');
  const result = await next();
  await announceStaff(context, context.teacher.instituteId);
  return result;
}).staff;

/** Ownership may have passed, or the colleague left, since the request arrived. */
async function ensureOwnerOver(tx: Database, owner: Teacher, colleagueId: string) {
  const teachers = await lockStaff(tx, owner.instituteId);
  found(teachers.find(({ id, isOwner }) => id === owner.id && isOwner));
  found(teachers.find(({ id }) => id === colleagueId && id !== owner.id));
}

export const inviteTeacher = routes.inviteTeacher.handler(async ({ context, input }) => {
  const { instituteId } = context.teacher;
  const email = input.email.toLowerCase();
  await context.rateLimits.count(INVITATIONS, instituteId);

  await context.db.transaction().execute(async (db) => {
    const teachers = colleagues(db, context.teacher).clearOrderBy().select('email');
    if (await teachers.where('email', '=', email).executeTakeFirst())
      throw refusal('ALREADY_A_COLLEAGUE');

    const others = db
      .selectFrom('invitation')
      .where('instituteId', '=', instituteId)
      .where('email', '!=', email)
      .select('email');
    await ensureRoom(db, teachers.union(others), LIMITS.teachersPerInstitute);
    await invite(
      { ...context, db },
      { instituteId, email, language: input.language, asOwner: false },
    );
  });
  return {};
});

export const withdrawInvitation = routes.withdrawInvitation.handler(async ({ context, input }) => {
  await context.db
    .deleteFrom('invitation')
    .where('id', '=', input.invitationId)
    .where('instituteId', '=', context.teacher.instituteId)
    .execute();
  return {};
});

/** If they are also a parent, their children's profiles stay. */
export const removeTeacher = routes.removeTeacher.handler(async ({ context, input }) => {
  const { db, teacher: owner } = context;
  const leaver = colleagues(db, owner).where('user.id', '=', input.teacherId);
  const { id, authSubject } = found(
    await leaver.select(['user.id', 'authSubject']).executeTakeFirst(),
  );

  await eraseUsers(context, authSubject, async (users, tx) => {
    await ensureOwnerOver(tx, owner, id);
    await handOver(tx, { id, instituteId: owner.instituteId }, input.successorId);
    return users.filter((user) => user.id === id);
  });
  return {};
});

export const handOverOwnership = routes.handOverOwnership.handler(async ({ context, input }) => {
  const { db, teacher: owner } = context;
  await confirmPassword(context, context.caller, input.password);
  await db.transaction().execute(async (tx) => {
    await ensureOwnerOver(tx, owner, input.teacherId);
    await tx
      .updateTable('user')
      .set((eb) => ({ isOwner: eb('id', '=', input.teacherId).$castTo<boolean>() }))
      .where('id', 'in', [owner.id, input.teacherId])
      .execute();
  });
  return {};
});

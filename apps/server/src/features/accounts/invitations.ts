import type { Language } from '@icc/domain';
import { fromNow, now } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { defineJob } from '../../platform/jobs';
import { found } from '../../platform/routes';
import type { Services } from '../../platform/services';
import { invitationMail } from './mail/compose';

export type Inviter = Pick<Services, 'db' | 'secrets' | 'consoleUrl'>;

/** The token is in the fragment, which browsers send to no server and so to no log. */
const linkTo = ({ secrets, consoleUrl }: Inviter, id: string) =>
  `${consoleUrl}/invitation#${secrets.seal('invitation', id)}`;

const openInvitation = (db: Database, id: string) =>
  db
    .selectFrom('invitation')
    .innerJoin('institute', 'institute.id', 'invitation.instituteId')
    .leftJoin('account', 'account.email', 'invitation.email')
    .where('invitation.id', '=', id)
    .where('expiresAt', '>', now)
    .selectAll('invitation')
    .select(['institute.name as instituteName', 'account.id as accountId'])
    .executeTakeFirst();

export async function invitationBehind({ db, secrets }: Services, token: string) {
  return found(await openInvitation(db, found(secrets.unseal('invitation', token))));
}

export const sendInvitation = defineJob('sendInvitation', async (services, id) => {
  const invitation = await openInvitation(services.db, id);
  if (!invitation) return;
  await services.mailer.send(invitationMail({ ...invitation, link: linkTo(services, id) }));
});

/** Replaces any earlier invitation of this address, and returns the link that will be mailed. */
export async function invite(
  inviter: Inviter,
  invited: { instituteId: string; email: string; language: Language; asOwner: boolean },
): Promise<string> {
  const { db } = inviter;
  const email = invited.email.toLowerCase();
  await db
    .deleteFrom('invitation')
    .where('instituteId', '=', invited.instituteId)
    .where('email', '=', email)
    .execute();
  const { id } = await db
    .insertInto('invitation')
    .values({ ...invited, email, expiresAt: fromNow('7 days') })
    .returning('id')
    .executeTakeFirstOrThrow();
  await sendInvitation.enqueue(db, id);
  return linkTo(inviter, id);
}

import type { Language } from '@icc/domain';
import { NEUTRAL_BRAND } from '@icc/theme';
import { invite, type Inviter } from '../accounts/invitations';

interface NewInstitute {
  name: string;
  timeZone: string;
  ownerEmail: string;
  language: Language;
}

/**
 * Returns the link of its owner's invitation. Repeated before the owner has accepted, as when the
 * link has expired, it invites them afresh to the same institute.
 */
export const createInstitute = (inviter: Inviter, details: NewInstitute): Promise<string> =>
  inviter.db.transaction().execute(async (db) => {
    const { name, timeZone, ownerEmail: email, language } = details;
    const unclaimed = await db
      .selectFrom('institute')
      .innerJoin('invitation', 'invitation.instituteId', 'institute.id')
      .where('name', '=', name)
      .where('email', '=', email.toLowerCase())
      .where('asOwner', '=', true)
      .select('institute.id')
      .executeTakeFirst();

    const { id: instituteId } =
      unclaimed ??
      (await db
        .insertInto('institute')
        .values({ name, timeZone, brand: NEUTRAL_BRAND })
        .returning('id')
        .executeTakeFirstOrThrow());
    return invite({ ...inviter, db }, { instituteId, email, language, asOwner: true });
  });

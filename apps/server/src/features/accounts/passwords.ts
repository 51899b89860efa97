import { isRefusal, refusal } from '@icc/api';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import type { Caller } from '../../platform/caller';
import type { RateLimit } from '../../platform/rate-limits';
import type { Services } from '../../platform/services';

export const WRONG_PASSWORDS: RateLimit = { name: 'password', times: 10, minutes: 15 };

const common = new Set(dictionary['passwords-common']);

/** Two keyboards can encode the same accented or Arabic text differently. */
const canonical = (password: string) => password.normalize('NFKC');

export function ensureUncommon(password: string, email: string): void {
  const folded = canonical(password).toLowerCase();
  const isRepetition = /^(.{1,4})\1+$/su.test(folded);
  if (common.has(folded) || isRepetition || folded === email) throw refusal('COMMON_PASSWORD');
}

/** argon2id, at the library's defaults. */
export const hashPassword = (password: string) => hash(canonical(password));

/** The id of the account that has this address and password. */
export const checkPassword = ({ db, rateLimits }: Services, email: string, password: string) =>
  rateLimits.countFailure(WRONG_PASSWORDS, email, async () => {
    const account = await db
      .selectFrom('account')
      .where('email', '=', email)
      .select(['id', 'passwordHash'])
      .executeTakeFirst();
    if (account && (await verify(account.passwordHash, canonical(password)))) return account.id;

    // Takes as long as a check, so that the time doesn't tell whether the address has an account.
    if (!account) await hashPassword(password);
    throw refusal('WRONG_CREDENTIALS');
  });

/** For what a session alone may not do, since a child or a passer-by may be holding the device. */
export async function confirmPassword(services: Services, { accountId }: Caller, password: string) {
  const { email } = await services.db
    .selectFrom('account')
    .where('id', '=', accountId)
    .select('email')
    .executeTakeFirstOrThrow(() => refusal('UNAUTHORIZED'));
  await checkPassword(services, email, password).catch((error: unknown) => {
    throw isRefusal(error, 'WRONG_CREDENTIALS') ? refusal('WRONG_PASSWORD') : error;
  });
}

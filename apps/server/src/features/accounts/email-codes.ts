import { randomUUID } from 'node:crypto';
import { normaliseEmailCode, refusal, type Inputs } from '@icc/api';
import { exists, fromNow, now } from '../../platform/database/columns';
import type { CodePurpose } from '../../platform/database/tables';
import { defineJob } from '../../platform/jobs';
import type { RateLimit } from '../../platform/rate-limits';
import type { RequestContext } from '../../platform/routes';
import type { Secrets } from '../../platform/secrets';
import type { Services } from '../../platform/services';
import { codeMail } from './mail/compose';

const TRIES = 5;
const CODES_TO_ADDRESS: RateLimit = { name: 'code-address', times: 6, minutes: 30 };
/** A whole school may share one IP address. */
const CODES_FROM_NETWORK: RateLimit = { name: 'code-network', times: 600, minutes: 30 };
const WRONG_CODES: RateLimit = { name: 'code-wrong', times: 20, minutes: 12 * 60 };

/** As random as the row's id. */
const codeOf = (secrets: Secrets, id: string) =>
  String(secrets.digest('code', id).readUIntBE(0, 6) % 1_000_000).padStart(6, '0');

export const sendCode = defineJob('sendCode', async ({ db, secrets, mailer }, id) => {
  const row = await db
    .selectFrom('emailCode')
    .where('id', '=', id)
    .where('expiresAt', '>', now)
    .select((eb) => [
      'email',
      'purpose',
      'language',
      exists(eb.selectFrom('account').whereRef('account.email', '=', 'emailCode.email')).as(
        'hasAccount',
      ),
    ])
    .executeTakeFirst();
  if (row) await mailer.send(codeMail({ ...row, code: codeOf(secrets, id) }));
});

/** Does the same whether or not the address has an account. Only the mail differs. */
export async function issueCode(
  { db, rateLimits, request }: RequestContext,
  { email, purpose, language }: Inputs['accounts']['requestCode'],
) {
  await rateLimits.count(CODES_FROM_NETWORK, request.ip);
  await rateLimits.count(CODES_TO_ADDRESS, email);

  const fresh = { id: randomUUID(), language, tries: 0, expiresAt: fromNow('10 minutes') };
  await db.transaction().execute(async (tx) => {
    await tx
      .insertInto('emailCode')
      .values({ email, purpose, ...fresh })
      .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(fresh))
      .execute();
    await sendCode.enqueue(tx, fresh.id);
  });
}

export const spendCode = (
  { db, secrets, rateLimits }: Services,
  { email, purpose, code }: { email: string; purpose: CodePurpose; code: string },
) =>
  rateLimits.countFailure(WRONG_CODES, email, async () => {
    const row = await db
      .updateTable('emailCode')
      .set((eb) => ({ tries: eb('tries', '+', 1) }))
      .where('email', '=', email)
      .where('purpose', '=', purpose)
      .where('tries', '<', TRIES)
      .where('expiresAt', '>', now)
      .returning('id')
      .executeTakeFirst();
    if (!row || codeOf(secrets, row.id) !== normaliseEmailCode(code)) throw refusal('WRONG_CODE');

    // Of two requests that race with the right code, only one deletes it.
    const spent = await db.deleteFrom('emailCode').where('id', '=', row.id).executeTakeFirst();
    if (!spent.numDeletedRows) throw refusal('WRONG_CODE');
  });

import { fromNow, now } from '../../platform/database/columns';
import { defineJob } from '../../platform/jobs';

export const sweepTokens = defineJob(
  'sweepTokens',
  async ({ db }) => {
    for (const table of ['session', 'emailCode'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<', now).execute();
    }
    // An expired invitation can be renewed for a month.
    await db.deleteFrom('invitation').where('expiresAt', '<', fromNow('-30 days')).execute();
    await db.deleteFrom('rateLimit').where('expire', '<', Date.now()).execute();
  },
  { schedule: '17 * * * *' },
);

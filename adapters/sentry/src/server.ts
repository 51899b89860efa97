import type { CrashReporter } from '@icc/ports';
import { scrubbed } from './scrub';

export async function sentryReporter(dsn: string): Promise<CrashReporter> {
  // Only here, so that a server without a DSN never loads it.
  const Sentry = await import('@sentry/node');
  Sentry.init({
    dsn,
    defaultIntegrations: false,
    sendClientReports: false,
    beforeSend: scrubbed('server'),
  });
  return (error) => void Sentry.captureException(error);
}

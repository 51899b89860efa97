import type { CrashReporter } from '@icc/ports';
import { BrowserClient, defaultStackParser, makeFetchTransport } from '@sentry/browser';
import { scrubbed } from './scrub';

export function reporterTo(dsn: string, app: string): CrashReporter {
  const client = new BrowserClient({
    dsn,
    transport: makeFetchTransport,
    stackParser: defaultStackParser,
    integrations: [],
    sendClientReports: false,
    beforeSend: scrubbed(app),
  });
  return (error) => void client.captureException(error);
}

import { CRASH_REPORTS_PATH, type App } from '@icc/api';
import type { CrashReporter } from '@icc/ports';

async function connect(app: App): Promise<CrashReporter | undefined> {
  const { dsn } = (await (await fetch(CRASH_REPORTS_PATH)).json()) as { dsn?: string };
  return dsn ? (await import('./sentry-sdk')).reporterTo(dsn, app) : undefined;
}

/** Loads nothing until the first crash, and then only if the server has a DSN. */
export function sentryReporter(app: App): CrashReporter {
  let connection: ReturnType<typeof connect> | undefined;

  function report(error: unknown) {
    connection ??= connect(app);
    connection.then((send) => send?.(error)).catch(() => (connection = undefined));
  }

  addEventListener('error', ({ error }) => error instanceof Error && report(error));
  addEventListener('unhandledrejection', ({ reason }) => report(reason));
  return report;
}

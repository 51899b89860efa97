import type { App } from '@icc/api';
import type { CrashReporter } from '@icc/ports';
import * as Sentry from '@sentry/react-native';
import { scrubbed } from './scrub';

const INTEGRATIONS = ['ReactNativeErrorHandlers', 'RewriteFrames', 'Dedupe'];

export function sentryReporter(app: App): CrashReporter {
  const dsn = String(process.env.EXPO_PUBLIC_SENTRY_DSN ?? '');
  if (!dsn) return () => undefined;

  Sentry.init({
    dsn,
    // A native report never passes through `beforeSend`, so it couldn't be scrubbed.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    integrations: (defaults) => defaults.filter(({ name }) => INTEGRATIONS.includes(name)),
    beforeSend: scrubbed(app),
  });
  return (error) => void Sentry.captureException(error);
}

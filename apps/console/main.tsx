import { sentryReporter } from '@icc/sentry/app';
import { startConsole } from './src/start';

void startConsole({
  serverUrl: location.origin,
  studentUrl: location.origin,
  loadLiveRooms: async () => (await import('@icc/janus/provider')).janusProvider,
  reportCrash: sentryReporter('console'),
});

import { startConsole } from '@icc/console';

void startConsole({
  serverUrl: String(import.meta.env.VITE_SERVER_URL ?? location.origin),
  studentUrl: String(import.meta.env.VITE_STUDENT_URL ?? location.origin),
  loadLiveRooms: async () => (await import('./live-rooms')).provider,
});

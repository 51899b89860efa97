import { startConsole } from '@icc/console';

void startConsole({
  serverUrl: String(import.meta.env.VITE_SERVER_URL),
  studentUrl: String(import.meta.env.VITE_STUDENT_URL),
});

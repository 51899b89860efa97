import type { Client } from '@icc/api';

const DAY_MS = 24 * 60 * 60_000;

const eveningIn = (days: number) =>
  `${new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10)}T17:30`;

/** A term of weekly live classes, and last week's register. */
export async function planLiveClasses({ api: { live } }: Client, classId: string) {
  const plan = { classId, title: 'Reading aloud together' };
  await live.scheduleSessions({ ...plan, localStart: eveningIn(2), minutes: 45, weeks: 12 });

  const { id: sessionId } = await live.createRegister({ ...plan, localStart: eveningIn(-5) });
  const ids = (await live.attendance({ sessionId })).students.map(({ id }) => id);
  await live.markAttendance({ sessionId, studentIds: ids.slice(0, -1), mark: 'present' });
  await live.markAttendance({ sessionId, studentIds: ids.slice(2, 3), mark: 'late' });
}

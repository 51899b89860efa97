import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { enter } from '../../../test/live';
import { startWorld } from '../../../test/world';

const world = await startWorld();
const { db } = world;

test('attendance records itself, counts no time away, and can be corrected', async () => {
  const { teacher, student, classId, code } = await world.newClassroom();
  const { live } = teacher.api;
  const adam = await world.newStudent({ code, displayName: 'Adam' });
  const zayd = await world.newStudent({ code, displayName: 'Zayd' });
  const { id: sessionId } = await live.openSession({ classId });
  const amend = ({ id }, values) =>
    db.updateTable('participant').set(values).where('userId', '=', id).execute();

  await enter(world, student, sessionId);
  await amend(student, { seconds: 50, seenAt: sql`now() - interval '11 seconds'` });
  await enter(world, student, sessionId);
  await amend(student, { seenAt: sql`now() - interval '30 minutes'` });
  await enter(world, student, sessionId);
  await enter(world, zayd, sessionId);
  await amend(zayd, { joinedAt: sql`now() + interval '11 minutes'` });
  await live.endSession({ sessionId });
  await world.newStudent({ code, displayName: 'Newcomer' });

  expect((await live.attendance({ sessionId })).students).toMatchObject([
    { displayName: 'Adam', mark: 'absent', joinedAt: null },
    { displayName: 'Maryam', mark: 'present', minutes: 2 },
    { displayName: 'Zayd', mark: 'late', isCorrected: false },
  ]);

  await live.markAttendance({ sessionId, studentIds: [adam.id], mark: 'excused' });
  const [corrected] = (await live.attendance({ sessionId })).students;
  expect(corrected).toMatchObject({ mark: 'excused', isCorrected: true });

  await live.deleteRegister({ sessionId });
  expect((await live.heldSessions({})).sessions).toMatchObject([
    { attendedCount: 2, studentCount: 3 },
  ]);
});

test("a register taken by hand marks the class's own students only, and can be deleted", async () => {
  const { teacher, studentId, classId } = await world.newClassroom();
  const { live } = teacher.api;
  const stranger = await world.newStudent();
  const held = { classId, title: 'In the hall', localStart: '2026-07-04T10:00' };
  const { id: sessionId } = await live.createRegister(held);
  await live.markAttendance({ sessionId, studentIds: [studentId, stranger.id], mark: 'present' });

  expect(await live.attendance({ sessionId })).toMatchObject({
    session: { isOnline: false, startsAt: '2026-07-04T08:00:00.000Z' },
    students: [{ id: studentId, mark: 'present' }],
  });
  await live.deleteRegister({ sessionId });
  expect((await live.heldSessions({})).sessions).toEqual([]);
});

test('a room that no student joined can be deleted once it has ended', async () => {
  const { teacher, classId } = await world.newClassroom();
  const { live, progress } = teacher.api;
  const { id: sessionId } = await live.openSession({ classId });
  await enter(world, teacher, sessionId);
  await live.deleteRegister({ sessionId });
  await live.endSession({ sessionId });
  expect((await progress.classRecord({ classId })).students[0].attendance).toEqual(['absent']);

  await live.deleteRegister({ sessionId });
  expect((await progress.classRecord({ classId })).students[0].attendance).toEqual([]);
});

test('past classes come in pages that miss and repeat nothing', async () => {
  const { teacher, classId } = await world.newClassroom();
  const { live } = teacher.api;
  const held = { classId, title: '', localStart: '2026-07-04T10:00' };
  for (let count = 0; count < 23; count++) await live.createRegister(held);

  const first = await live.heldSessions({});
  const second = await live.heldSessions({ after: first.next });
  expect([first.sessions.length, second.sessions.length, second.next]).toEqual([20, 3, null]);
  expect(new Set([...first.sessions, ...second.sessions].map(({ id }) => id)).size).toBe(23);
});

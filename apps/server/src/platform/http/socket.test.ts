import { once } from 'node:events';
import { SOCKET_UNAUTHORIZED } from '@icc/api';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { RIGHT, sitTest, testQuestion, withLesson } from '../../../test/lessons';
import { listenAs, openSocket } from '../../../test/sockets';
import { startWorld } from '../../../test/world';

const world = await startWorld();
const other = await world.addServer();

test('a mark is announced, across servers, to the teacher and to no classmate', async () => {
  const room = await withLesson(await world.newClassroom(), { exercises: [testQuestion()] });
  const classmate = await listenAs(other, await world.newStudent({ code: room.code }));
  const teacher = await listenAs(other, room.teacher);

  await sitTest(room, [RIGHT]);
  await teacher.hears({ topic: 'progress', courseId: room.courseId });

  await room.teacher.api.classes.renameClass({ classId: room.classId, name: 'Later' });
  await classmate.hears({ topic: 'classes' });
  expect(classmate.changes.map(({ topic }) => topic)).not.toContain('progress');
});

test('signing out closes the socket at once', async () => {
  const student = await world.newStudent();
  const { socket } = await listenAs(other, student);
  const [[code]] = await Promise.all([once(socket, 'close'), student.session.end()]);
  expect(code).toBe(SOCKET_UNAUTHORIZED);
});

test('a socket with a false token is closed', async () => {
  const [code] = await once(await openSocket(world, 'not a token'), 'close');
  expect(code).toBe(SOCKET_UNAUTHORIZED);
});

test('after PostgreSQL drops every connection, devices are made to reconnect and hear again', async () => {
  const { teacher, classId } = await world.newClassroom();
  const { socket } = await listenAs(other, teacher);
  const dropAll = sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`;
  await Promise.all([once(socket, 'close'), dropAll.execute(world.db)]);

  const again = await listenAs(other, teacher);
  await teacher.api.classes.revokeCode({ classId });
  await again.hears({ topic: 'classes' });
  expect(again.socket.readyState).toBe(again.socket.OPEN);
});

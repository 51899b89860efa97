import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { openAsBlob } from 'node:fs';
import { join } from 'node:path';
import { mediaPath, SOCKET_UNAUTHORIZED } from '@icc/api';
import { s3Files } from '@icc/s3-files';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  attemptOf,
  openLesson,
  RIGHT,
  sitTest,
  testQuestion,
  withLesson,
  workOf,
} from '../../apps/server/test/lessons';
import { listenAs } from '../../apps/server/test/sockets';
import { credentialsOf, refusedWith } from '../../apps/server/test/world';
import { scratchDatabase } from '../../dev/databases';
import { newDevice } from '../../dev/people';
import { uploadFile } from '../../dev/upload';
import { testFileStore } from '../support/file-store-contract';
import { startProduction } from '../support/production';
import { startSeaweed } from './seaweed';

const bucket = await startSeaweed();
const first = await startProduction({
  FILES_DIR: '',
  S3_URL: bucket.url,
  S3_ACCESS_KEY_ID: bucket.accessKeyId,
  S3_SECRET_ACCESS_KEY: bucket.secretAccessKey,
});
afterAll(() => first.close());
const second = await first.addProcess();

const sound = await openAsBlob('test/fixtures/microphone.wav');

/** The same session, sent to another process. */
async function through({ url }, person) {
  const device = newDevice(url, person.session.device.app);
  await device.session.begin(person.tokens);
  return { ...person, ...device };
}

async function lessonWithSound() {
  const classroom = await first.newClassroom();
  const audio = await uploadFile(classroom.teacher, 'lessonAudio', sound);
  const blocks = [{ id: randomUUID(), kind: 'audio', audio, caption: {} }];
  return { audio, ...(await withLesson(classroom, { blocks, exercises: [testQuestion()] })) };
}

async function fileTypeOf({ url }, { student, audio }) {
  const response = await fetch(url + mediaPath(audio.mediaId, student.id), {
    headers: { authorization: `Bearer ${student.tokens.accessToken}`, range: 'bytes=4-7' },
  });
  return [response.status, response.headers.get('content-type'), await response.text()];
}

describe('the S3 file store', () => testFileStore(s3Files(bucket)));

test('a sound uploaded to one process is converted, and served in ranges by the other', async () => {
  expect(await fileTypeOf(second, await lessonWithSound())).toEqual([206, 'audio/mp4', 'ftyp']);
});

test('a mark stored by one is announced by the other', async () => {
  const room = await withLesson(await first.newClassroom(), { exercises: [testQuestion()] });
  const teacher = await listenAs(second, room.teacher);
  await sitTest(room, [RIGHT]);
  await expect
    .poll(() => teacher.changes)
    .toContainEqual({ topic: 'progress', courseId: room.courseId });
});

test('wrong passwords are counted across both', async () => {
  const student = await first.newStudent();
  const signIn = ({ url }, password) =>
    refusedWith(
      newDevice(url, 'student').auth.signIn({
        ...credentialsOf(student),
        ...student.session.device,
        password,
      }),
    );
  for (let count = 0; count < 10; count++) await signIn(count % 2 ? first : second, 'a guess');

  expect(await signIn(second, student.password)).toBe('TOO_MANY_TRIES');
});

test('signing out on one ends the session and its socket on the other', async () => {
  const student = await first.newStudent();
  const elsewhere = await through(second, student);
  const { socket } = await listenAs(second, student);
  const [[code]] = await Promise.all([once(socket, 'close'), student.session.end()]);

  expect(code).toBe(SOCKET_UNAUTHORIZED);
  expect(await refusedWith(elsewhere.api.accounts.me())).toBe('SESSION_ENDED');
});

test.each(['SIGKILL', 'SIGTERM'])(
  '%s under load loses nothing and doubles nothing',
  async (signal) => {
    const doomed = await first.addProcess();
    const room = await withLesson(await first.newClassroom(), {
      exercises: [testQuestion({ isTest: false })],
    });
    const [exercise] = (await openLesson(room)).exercises;
    const attempts = Array.from({ length: 200 }, (_, index) =>
      attemptOf(room, exercise, RIGHT, index + 1),
    );
    const storedIds = async () =>
      (
        await first.db
          .selectFrom('attempt')
          .where('userId', '=', room.studentId)
          .select('id')
          .execute()
      ).map(({ id }) => id);

    const { api } = await through(doomed, room.student);
    const acknowledged = [];
    await Promise.allSettled(
      attempts.map(async (attempt) => {
        await api.work.submitAttempt(attempt);
        if (acknowledged.push(attempt.id) === 5) await doomed.stop(signal);
      }),
    );
    expect(await storedIds()).toEqual(expect.arrayContaining(acknowledged));

    const unheard = attempts.filter(({ id }) => !acknowledged.includes(id));
    await Promise.all(unheard.map((attempt) => room.student.api.work.submitAttempt(attempt)));
    expect(await storedIds()).toHaveLength(attempts.length);
  },
);

test('three processes that start together on an empty database all become ready', async () => {
  const database = await scratchDatabase();
  const processes = await Promise.all(
    [1, 2, 3].map(() => first.addProcess({ DATABASE_URL: database.url })),
  );
  onTestFinished(() => Promise.all(processes.map(({ stop }) => stop())).then(database.drop));

  for (const { url } of processes) expect((await fetch(`${url}/api/ready`)).status).toBe(200);
});

test('a dump and a copy of the bucket restore the sessions, the work and the files', async () => {
  const room = await lessonWithSound();
  await sitTest(room, [RIGHT]);
  await fileTypeOf(first, room);

  const database = await scratchDatabase();
  const dump = join(first.folder, 'backup.dump');
  execFileSync('pg_dump', ['--format=custom', `--file=${dump}`, first.env.DATABASE_URL]);
  execFileSync('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${database.url}`,
    dump,
  ]);

  const backupUrl = `${bucket.url}/backup`;
  const [original, backup] = [s3Files(bucket), s3Files({ ...bucket, url: backupUrl })];
  for (const { fileKey, bytes } of await first.db.selectFrom('media').selectAll().execute()) {
    await backup.put(fileKey, original.read(fileKey), bytes);
    await original.delete(fileKey);
  }

  const restored = await first.addProcess({ DATABASE_URL: database.url, S3_URL: backupUrl });
  onTestFinished(() => restored.stop().then(database.drop));
  expect(await workOf({ ...room, teacher: await through(restored, room.teacher) })).toEqual(
    await workOf(room),
  );
  expect(await fileTypeOf(restored, room)).toEqual([206, 'audio/mp4', 'ftyp']);
});

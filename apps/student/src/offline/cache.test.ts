import { createClient } from '@icc/api';
import { repliesFor, sitting } from '../../test/family';
import { storage } from '../../test/memory-storage';
import { refuse, scriptServer } from '../../test/server';
import { openStudent } from './open-student';

jest.useFakeTimers();

const client = createClient({ serverUrl: 'https://school.test', app: 'student' });
const lesson = { id: 'alif', viewedBlockIds: [], attempts: [], triesLeft: 2, submission: null };
const settle = () => jest.advanceTimersByTimeAsync(0);

/** What a student finds on the device after the app has been closed. */
function afterRestart(studentId = 'maryam') {
  const { cache, reads } = openStudent(client, studentId);
  return cache.peek(reads.lesson('saturday', 'alif').queryKey);
}

async function withLessonOpened() {
  const server = scriptServer({ ...repliesFor(), lesson: () => lesson });
  const student = openStudent(client, 'maryam');
  const fetchLesson = () => student.cache.fetchAhead(student.reads.lesson('saturday', 'alif'));
  await fetchLesson();
  await student.outbox.start();
  return { server, student, fetchLesson };
}

test('a copy is still there a year later, for its own student alone', async () => {
  await withLessonOpened();
  jest.setSystemTime(Date.now() + 365 * 24 * 3_600_000);
  expect(await afterRestart()).toEqual(lesson);
  expect(await afterRestart('yusuf')).toBeUndefined();
});

test("a lesson that the server no longer shows is removed, but a server's fault removes nothing", async () => {
  const { server, fetchLesson } = await withLessonOpened();
  server.handlers.lesson = () => Promise.reject(new Error('The database is down.'));
  await Promise.all([fetchLesson(), jest.advanceTimersByTimeAsync(1_000)]);
  expect(await afterRestart()).toEqual(lesson);

  server.handlers.lesson = refuse('NOT_FOUND');
  await fetchLesson();
  expect(await afterRestart()).toBeUndefined();
});

test('an accepted test is in the copy before any refetch, and sent twice uses one try', async () => {
  const { student } = await withLessonOpened();
  await student.outbox.add(sitting, { id: 'sitting' }).then(settle);
  await student.outbox.add(sitting, { id: 'sitting' }).then(settle);

  expect(student.outbox.items()).toEqual([]);
  expect(await afterRestart()).toMatchObject({ triesLeft: 1, submission: { id: 'sitting' } });
});

test('a slow reply from before the test was accepted does not undo it', async () => {
  const { server, student, fetchLesson } = await withLessonOpened();
  server.handlers.lesson = () => new Promise((resolve) => setTimeout(resolve, 5_000, lesson));
  void fetchLesson();
  await student.outbox.add(sitting);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(await afterRestart()).toMatchObject({ triesLeft: 1 });
});

test('a full disk still lets a reply be read, and refuses to call work saved', async () => {
  const full = jest.spyOn(storage, 'set').mockRejectedValue(new Error('The disk is full.'));
  const { student } = await withLessonOpened();

  expect(await student.cache.peek(student.reads.lesson('saturday', 'alif').queryKey)).toEqual(
    lesson,
  );
  await expect(student.outbox.add(sitting)).rejects.toThrow('The disk is full.');
  full.mockRestore();
});

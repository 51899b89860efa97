import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { createPushFeed } from '../../../../../dev/stand-ins/push-feed';
import { reply } from '../../../test/messages';
import { startWorld } from '../../../test/world';
import { readReceipts } from './deliver';
import { notify } from './notify';

const feed = createPushFeed();
const world = await startWorld({ pushSender: feed.sender });
const { db, services } = world;
afterEach(() => vi.restoreAllMocks());

const eventually = (read) => expect.poll(read, { timeout: 20_000 });
const rowsOf = (table, token) =>
  db.selectFrom(table).where('token', '=', token).selectAll().execute();
const setToken = ({ api }, token, isOn = true) =>
  api.notifications.setPushToken({ token, platform: 'android', isOn });

const graded = ({ classId }, notice = {}, tx = db) =>
  notify(tx, { kind: 'graded', classId, subjectId: randomUUID(), ...notice });

async function withPhone(room) {
  const token = randomUUID();
  await setToken(room.student, token);
  return { ...room, token };
}

/** Everything that reaches a phone, once nothing is waiting to be sent to it. */
async function received({ token }) {
  const unsent = async () => (await rowsOf('push', token)).filter(({ receiptId }) => !receiptId);
  await eventually(unsent).toEqual([]);
  return feed.collect(token);
}

test("a reply is announced in the student's language, without a word of it", async () => {
  const classroom = await world.newClassroom();
  const student = await world.newStudent({ code: classroom.code, language: 'fr' });
  const room = await withPhone({ ...classroom, student });
  const classmate = await withPhone(classroom);
  await reply(room, 'Hold the ghunna');

  const { token, classId } = room;
  expect(await received(room)).toEqual([
    {
      token,
      title: 'Saturday',
      body: 'Votre enseignant vous a envoyé un message.',
      data: { kind: 'reply', studentId: student.id, classId, subjectId: classId },
      ttlSeconds: expect.any(Number),
    },
  ]);
  expect(await received(classmate)).toEqual([]);
});

test('twenty grades of one homework send one push, and another homework its own', async () => {
  const room = await withPhone(await world.newClassroom());
  const subjectId = randomUUID();
  await Promise.all(Array.from({ length: 20 }, () => graded(room, { subjectId })));
  expect(await received(room)).toHaveLength(1);

  await graded(room, { ttlMinutes: 5 });
  expect((await received(room))[0].ttlSeconds).toBeLessThanOrEqual(300);
});

test('a cause that is rolled back sends nothing', async () => {
  const room = await withPhone(await world.newClassroom());
  const tx = await db.startTransaction().execute();
  await graded(room, {}, tx);
  await tx.rollback().execute();
  expect(await received(room)).toEqual([]);
});

test.each([
  ['switching off', (room) => setToken(room.student, room.token, false)],
  ['signing out', (room) => room.student.session.end()],
  [
    'leaving the class',
    (room) =>
      room.student.api.classes.leaveClass({ studentId: room.studentId, classId: room.classId }),
  ],
  ['another account on the phone', async (room) => setToken(await world.newStudent(), room.token)],
  ['one that says no', async (room) => setToken(await world.newStudent(), room.token, false)],
])('nothing is sent after %s', async (_, act) => {
  const room = await withPhone(await world.newClassroom());
  await act(room);
  await graded(room);
  expect(await received(room)).toEqual([]);
});

test('a token that a ticket calls invalid is deleted', async () => {
  const room = await withPhone(await world.newClassroom());
  vi.spyOn(feed.sender, 'send').mockResolvedValue([{ status: 'invalidToken' }]);
  await graded(room);
  await eventually(() => rowsOf('pushToken', room.token)).toEqual([]);
});

test.each([
  [{ status: 'invalidToken' }, 0],
  [{ status: 'refused', reason: 'InvalidCredentials' }, 1],
  [{ status: 'delivered' }, 1],
])('the receipt %o leaves %i tokens', async (receipt, tokens) => {
  const room = await withPhone(await world.newClassroom());
  await graded(room);
  await received(room);
  const [{ batchId, receiptId }] = await rowsOf('push', room.token);
  vi.spyOn(feed.sender, 'receipts').mockResolvedValue({ [receiptId]: receipt });

  await readReceipts.perform(services, batchId);
  expect(await rowsOf('pushToken', room.token)).toHaveLength(tokens);
  expect(await rowsOf('push', room.token)).toEqual([]);
});

test('a second try sends only what the provider was too busy to take', async () => {
  const room = await withPhone(await world.newClassroom());
  const other = await withPhone({ student: await world.newStudent({ code: room.code }) });
  const ticketOf = ({ token }) =>
    token === room.token ? { status: 'accepted', receiptId: 'first' } : { status: 'busy' };
  vi.spyOn(feed.sender, 'send').mockImplementationOnce(async (messages) => messages.map(ticketOf));
  await graded(room);

  expect(await received(other)).toHaveLength(1);
  expect(await received(room)).toEqual([]);
});

test('a push that has outlived its time is dropped', async () => {
  const room = await withPhone(await world.newClassroom());
  await graded(room, { kind: 'live', ttlMinutes: 0 });
  expect(await received(room)).toEqual([]);
});

import { describe, expect, test, vi } from 'vitest';
import { liveRoomHost } from '../../../../../../dev/stand-ins/live-room-host';
import { textBlock, withLesson } from '../../../../test/lessons';
import { enter, planOf, presentTicket, ticketFor } from '../../../../test/live';
import { refusedWith, startWorld } from '../../../../test/world';

const world = await startWorld();

/** The teacher is on the first server, and the student on the one given. */
async function inClass(server = world) {
  const room = await world.newClassroom();
  const { live } = room.teacher.api;
  const { id: sessionId } = await live.openSession({ classId: room.classId });
  const desk = await enter(world, room.teacher, sessionId);
  const phone = await enter(server, room.student, sessionId);
  const raise = ({ api, id }) => api.live.raiseHand({ studentId: id, sessionId, raised: true });
  return { ...room, live, sessionId, desk, phone, raise };
}

describe('a ticket', () => {
  test('is refused before the class opens and after it ends', async () => {
    const { live, student, sessionId, ...room } = await inClass();
    await live.endSession({ sessionId });
    await live.scheduleSessions(planOf(room));
    const [coming] = (await live.comingSessions()).sessions;

    expect(await refusedWith(ticketFor(world, student, coming.id))).toBe('CLASS_NOT_OPEN');
    expect(await refusedWith(ticketFor(world, student, sessionId))).toBe('CLASS_ENDED');
    await room.phone.sees({ why: 'ended', isClosed: true });
  });

  test('that is forged, stale or used admits nobody', async () => {
    const { code, sessionId } = await inClass();
    const { secrets } = world.services;
    const good = await ticketFor(world, await world.newStudent({ code }), sessionId);
    const claims = JSON.parse(secrets.unseal('room-ticket', good));
    const stale = JSON.stringify({ ...claims, issuedAt: claims.issuedAt - 61_000 });
    const turnsAway = async (ticket) =>
      (await presentTicket(world, ticket)).sees({ why: 'notOpen', isClosed: true });

    await turnsAway(secrets.seal('another purpose', JSON.stringify(claims)));
    await turnsAway(secrets.seal('room-ticket', stale));
    await (await presentTicket(world, good)).sees({ maySend: [] });
    await turnsAway(good);
  });

  test('ends with the membership, as does the connection', async () => {
    const { teacher, student, studentId, classId, sessionId, phone } = await inClass();
    const ticket = await ticketFor(world, student, sessionId);
    await teacher.api.classes.removeStudent({ classId, studentId, removed: true });

    await phone.sees({ why: 'removed', isClosed: true });
    await (await presentTicket(world, ticket)).sees({ why: 'notOpen' });
  });

  test('used on a second device takes the place of the first', async () => {
    const { student, sessionId, phone, desk } = await inClass();
    await enter(world, student, sessionId);
    await phone.sees({ why: 'elsewhere', isClosed: true });
    await desk.sees({ roster: [{ isPresent: true }] });
  });
});

test('hands keep their order through a drop, and a student learns nothing of classmates', async () => {
  const { student, code, sessionId, desk, phone, raise, live } = await inClass();
  const adam = await world.newStudent({ code, displayName: 'Adam' });
  const tablet = await enter(world, adam, sessionId);
  await raise(student);
  await raise(adam);
  await raise(student);

  phone.socket.terminate();
  await desk.sees({ roster: [{ isPresent: false }, { handPlace: 1 }] });
  const again = await enter(world, student, sessionId);
  await desk.sees({ roster: [{ id: student.id, handPlace: 1 }, { handPlace: 2 }] });

  await live.giveFloor({ sessionId, studentId: adam.id });
  await tablet.sees({ maySend: ['voice'] });
  await tablet.sends('voice');
  await again.sees({ feeds: [{ source: 'voice' }] });
  expect([...phone.heard, ...again.heard].join()).not.toMatch(new RegExp(`Adam|${adam.id}`));
});

test('a student is heard only while they have the floor, across two processes', async () => {
  const second = await world.addServer();
  const { live, student, studentId, sessionId, desk, phone, raise } = await inClass(second);
  await desk.sends('camera');
  await phone.sees({ feeds: [{ source: 'camera' }] });
  expect(await phone.sends('voice')).toBe(false);

  await raise(student);
  await live.giveFloor({ sessionId, studentId });
  await phone.sees({ maySend: ['voice'], handPlace: null });
  expect(await phone.sends('camera')).toBe(false);
  expect(await phone.sends('voice')).toBe(true);
  await desk.sees({ feeds: [{ source: 'voice' }], roster: [{ isSpeaking: true }] });

  await live.giveFloor({ sessionId, studentId: null });
  await desk.sees({ feeds: [] });
  await phone.sees({ maySend: [] });
  expect(await phone.sends('voice')).toBe(false);
  await second.close();
});

test('the floor, the board and the pointer outlast a restart', async () => {
  const before = await world.addServer();
  const { live, student, studentId, sessionId, phone } = await inClass(before);
  const pointer = { line: 1, word: 0 };
  await live.giveFloor({ sessionId, studentId });
  await live.showOnBoard({ sessionId, source: { kind: 'passage', sura: 2, from: 1, to: 286 } });
  await phone.sees({ board: { kind: 'quran' } });
  await live.pointAt({ sessionId, boardId: phone.told.board.id, pointer });
  await phone.sees({ pointer });
  expect(phone.heard.filter((message) => message.includes('ayat'))).toHaveLength(1);

  await before.close();
  const after = await world.addServer();
  const again = await enter(after, student, sessionId);
  await again.sees({ maySend: ['voice'], pointer, board: phone.told.board });
  expect(phone.told.why).toBeUndefined();
  await after.close();
});

test('a removed student stays out until the teacher lets them back', async () => {
  const { live, student, studentId, sessionId, desk, phone } = await inClass();
  await live.giveFloor({ sessionId, studentId });
  await live.removeFromRoom({ sessionId, studentId, removed: true });

  await phone.sees({ why: 'removed', isClosed: true });
  await desk.sees({ roster: [{ isRemoved: true, hasFloor: false }] });
  expect(await refusedWith(ticketFor(world, student, sessionId))).toBe('REMOVED_FROM_CLASS');

  await live.removeFromRoom({ sessionId, studentId, removed: false });
  await (await enter(world, student, sessionId)).sees({ maySend: [] });
});

test("the board takes a published block of the class's own course, and no other", async () => {
  const room = await inClass();
  const { live, sessionId, phone } = room;
  const block = textBlock();
  const own = await withLesson(room, { blocks: [block] });
  const other = await withLesson(await world.newClassroom(), { blocks: [block] });
  const show = ({ lessonId }) =>
    live.showOnBoard({ sessionId, source: { kind: 'block', lessonId, blockId: block.id } });

  expect(await refusedWith(show(other))).toBe('NOT_FOUND');
  await show(own);
  await phone.sees({ board: { text: block.text } });
});

test('a teacher who drops shows as absent, and their picture goes', async () => {
  const { desk, phone } = await inClass();
  await desk.sends('camera');
  await phone.sees({ teachers: ['Maryam'], feeds: [{ source: 'camera' }] });
  desk.socket.terminate();
  await phone.sees({ teachers: [], feeds: [] });
});

test('a seat that the host loses is a drop, not a dismissal', async () => {
  const admit = vi.spyOn(liveRoomHost, 'admit');
  const { phone } = await inClass();
  admit.mock.lastCall[0].onLost();
  await phone.sees({ isClosed: true });
  expect(phone.told.why).toBeUndefined();
});

import { once } from 'node:events';
import { ROOM_PATH } from '@icc/api';
import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';

export const planOf = ({ classId }, details = {}) => ({
  classId,
  title: '',
  localStart: '2090-03-18T10:00',
  minutes: 60,
  weeks: 1,
  ...details,
});

/** A device on a room's socket. `sees` waits until what it has been told matches. */
export async function presentTicket({ url }, ticket) {
  const socket = new WebSocket(url.replace('http', 'ws') + ROOM_PATH);
  onTestFinished(() => socket.terminate());
  const told = {};
  const heard = [];
  socket.on('message', (data) => {
    const { kind, snapshot, ...rest } = JSON.parse(data);
    heard.push(String(data));
    if (kind === 'answer') socket.emit('answer', rest);
    else Object.assign(told, snapshot, rest);
  });
  socket.on('close', () => (told.isClosed = true));
  await once(socket, 'open');
  socket.send(JSON.stringify({ kind: 'enter', ticket }));

  return {
    socket,
    told,
    heard,
    sees: (expected) => expect.poll(() => told, { timeout: 20_000 }).toMatchObject(expected),
    /** Resolves to whether the host accepted it. */
    async sends(source) {
      const message = [{ source, hasVideo: source !== 'voice' }];
      socket.send(JSON.stringify({ kind: 'signal', id: 1, message }));
      return !(await once(socket, 'answer'))[0].isRefused;
    },
  };
}

export async function ticketFor({ services: { db } }, { api, id }, sessionId) {
  const [{ role }] = await db.selectFrom('user').where('id', '=', id).select('role').execute();
  const { ticket } = await (role === 'teacher'
    ? api.live.teacherTicket({ sessionId })
    : api.live.studentTicket({ studentId: id, sessionId }));
  return ticket;
}

export async function enter(server, person, sessionId) {
  const device = await presentTicket(server, await ticketFor(server, person, sessionId));
  await device.sees({ roomName: expect.any(String) });
  return device;
}

/** An open class with a hand up, a series and a register, and an input aimed at them for each route. */
export async function liveScene({ db }, room) {
  const { teacher, classId, studentId, lessonId } = room;
  const { live } = teacher.api;
  const register = { classId, title: '', localStart: '2020-01-04T10:00' };
  await live.scheduleSessions(planOf(room, { weeks: 2 }));
  const [scheduled] = (await live.comingSessions()).sessions;
  const held = await live.createRegister(register);
  const { id: sessionId } = await live.openSession({ classId });
  await db
    .insertInto('participant')
    .values({ sessionId, userId: studentId, handRaisedAt: new Date() })
    .execute();
  await live.showOnBoard({ sessionId, source: { kind: 'passage', sura: 112, from: 1, to: 1 } });
  const board = db.selectFrom('liveSession').where('id', '=', sessionId).select('boardId');
  const { boardId } = await board.executeTakeFirst();

  return {
    comingSessions: undefined,
    laterSessions: { sessionId: scheduled.id },
    scheduleSessions: planOf(room, { localStart: '2091-01-01T10:00' }),
    cancelSession: { sessionId: scheduled.id, andLater: true },
    openSession: { classId },
    endSession: { sessionId },
    teacherTicket: { sessionId },
    giveFloor: { sessionId, studentId },
    lowerHand: { sessionId, studentId },
    removeFromRoom: { sessionId, studentId, removed: true },
    blocksToShow: { sessionId, lessonId },
    showOnBoard: { sessionId, source: { kind: 'passage', sura: 1, from: 1, to: 1 } },
    pointAt: { sessionId, boardId, pointer: { line: 0, word: 0 } },
    heldSessions: {},
    createRegister: register,
    deleteRegister: { sessionId: held.id },
    attendance: { sessionId },
    markAttendance: { sessionId, studentIds: [studentId], mark: 'late' },
    studentTicket: { studentId, sessionId },
    raiseHand: { studentId, sessionId, raised: false },
  };
}

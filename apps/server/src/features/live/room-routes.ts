import { now } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { forStudent, forTeacher, found } from '../../platform/routes';
import { changeRoom } from './change-room';
import { issueTicket } from './room/tickets';
import { announceRoom, enterable, joinedSession } from './sessions';

const routes = forTeacher.live;

const participant = (db: Database, sessionId: string, studentId: string) =>
  db
    .updateTable('participant')
    .from('user')
    .whereRef('user.id', '=', 'participant.userId')
    .where('user.role', '=', 'student')
    .where('sessionId', '=', sessionId)
    .where('userId', '=', studentId);

const session = (db: Database, id: string) => db.updateTable('liveSession').where('id', '=', id);

export const teacherTicket = routes.teacherTicket.handler(({ context, input }) =>
  issueTicket(context, context.caller, context.teacher.id, input.sessionId),
);

export const studentTicket = forStudent.live.studentTicket.handler(({ context, input }) =>
  issueTicket(context, context.caller, input.studentId, input.sessionId),
);

export const raiseHand = forStudent.live.raiseHand.handler(
  async ({ context, input: { studentId, sessionId, raised } }) => {
    enterable(await joinedSession(context.db, studentId, sessionId));
    await participant(context.db, sessionId, studentId)
      .set((eb) => ({ handRaisedAt: raised ? eb.fn.coalesce('handRaisedAt', now) : null }))
      .execute();
    announceRoom(context, sessionId);
    return {};
  },
);

export const lowerHand = routes.lowerHand.handler(({ context, input: { sessionId, studentId } }) =>
  changeRoom(context, sessionId, (tx) =>
    participant(tx, sessionId, studentId).set({ handRaisedAt: null }).execute(),
  ),
);

export const giveFloor = routes.giveFloor.handler(({ context, input: { sessionId, studentId } }) =>
  changeRoom(context, sessionId, async (tx) => {
    if (studentId) {
      await participant(tx, sessionId, studentId)
        .set({ handRaisedAt: null })
        .where('isRemoved', 'is', false)
        .returning('userId')
        .executeTakeFirst()
        .then(found);
    }
    await session(tx, sessionId).set({ floorId: studentId }).execute();
  }),
);

export const removeFromRoom = routes.removeFromRoom.handler(
  ({ context, input: { sessionId, studentId, removed } }) =>
    changeRoom(context, sessionId, async (tx) => {
      await participant(tx, sessionId, studentId)
        .set({ isRemoved: removed, handRaisedAt: null })
        .execute();
      await session(tx, sessionId)
        .set({ floorId: null })
        .where('floorId', '=', studentId)
        .execute();
    }),
);

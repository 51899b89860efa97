import { refusal } from '@icc/api';
import { callerOf, type Caller } from '../../../platform/caller';
import { now } from '../../../platform/database/columns';
import type { Database } from '../../../platform/database/connect';
import type { Services } from '../../../platform/services';
import { enterable, joinedSession, taughtSession } from '../sessions';

const PURPOSE = 'room-ticket';
const TICKET_MS = 60_000;

export interface Ticket {
  sessionId: string;
  userId: string;
  /** The device's sign-in, with which the ticket and its connection end. */
  signInId: string;
  issuedAt: number;
}

/** The database's, since the process that checks a ticket may not be the one that made it. */
async function clock(db: Database) {
  const { time } = await db.selectNoFrom(now.as('time')).executeTakeFirstOrThrow();
  return time.getTime();
}

const roomFor = async (db: Database, { teacher }: Caller, userId: string, sessionId: string) =>
  enterable(await (teacher ? taughtSession : joinedSession)(db, userId, sessionId));

export async function issueTicket(
  { db, secrets, liveRooms }: Services,
  caller: Caller,
  userId: string,
  sessionId: string,
) {
  await roomFor(db, caller, userId, sessionId);
  if (!liveRooms) throw refusal('LIVE_NOT_SET_UP');
  const ticket: Ticket = {
    sessionId,
    userId,
    signInId: caller.sessionId,
    issuedAt: await clock(db),
  };
  return { ticket: secrets.seal(PURPOSE, JSON.stringify(ticket)) };
}

/** Asks again all that was asked when the ticket was issued. */
export async function checkTicket(services: Services, sealed: string) {
  const { db, secrets } = services;
  const text = secrets.unseal(PURPOSE, sealed);
  if (text === null) throw refusal('CLASS_NOT_OPEN');

  const ticket = JSON.parse(text) as Ticket;
  const caller = await callerOf(services, ticket.signInId);
  if (!caller || (await clock(db)) > ticket.issuedAt + TICKET_MS) throw refusal('CLASS_NOT_OPEN');
  const { roomName } = await roomFor(db, caller, ticket.userId, ticket.sessionId);
  return { ticket, roomName };
}

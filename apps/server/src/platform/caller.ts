import { refusal } from '@icc/api';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Database } from './database/connect';
import { prepare, type Operand } from './database/prepare';
import type { Role } from './database/tables';
import type { Secrets } from './secrets';
import type { Services } from './services';

export const ACCESS_TOKEN_SECONDS = 15 * 60;

export interface Teacher {
  id: string;
  instituteId: string;
  isOwner: boolean;
}

/** Who is asking. A session reaches only the account's users of its own role. */
export interface Caller {
  sessionId: string;
  accountId: string;
  role: Role;
  userIds: string[];
  teacher: Teacher | null;
}

export const signAccessToken = (secrets: Secrets, accountId: string, sessionId: string) =>
  new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(accountId)
    .setExpirationTime(`${ACCESS_TOKEN_SECONDS}s`)
    .sign(secrets.accessKey);

interface Claims {
  sid: string;
  exp: number;
}

// Checking a signature costs as much as a query. The session itself is looked up every time.
const verified = new LRUCache<string, Claims>({ max: 20_000 });

async function claimsOf({ accessKey }: Secrets, token: string): Promise<Claims | null> {
  const known = verified.get(token);
  if (known) return known.exp * 1000 > Date.now() ? known : null;

  const result = await jwtVerify<Claims>(token, accessKey, { algorithms: ['HS256'] }).catch(
    () => null,
  );
  if (result) verified.set(token, result.payload);
  return result?.payload ?? null;
}

export const usersOfSession = (db: Database, sessionId: Operand) =>
  db
    .selectFrom('session')
    .innerJoin('user', 'user.authSubject', 'session.accountId')
    .whereRef('user.role', '=', 'session.role')
    .where('session.id', '=', sessionId);

const findUsers = prepare<{ sessionId: string }>()((db, arg) =>
  usersOfSession(db, arg('sessionId')).select([
    'user.id',
    'user.role',
    'user.instituteId',
    'user.isOwner',
    'session.accountId',
  ]),
);

/** Null once the session has ended. */
export async function callerOf({ db }: Services, sessionId: string): Promise<Caller | null> {
  const users = await findUsers(db, { sessionId });
  if (!users[0]) return null;

  const { id, role, accountId, instituteId, isOwner } = users[0];
  const teacher = instituteId === null ? null : { id, instituteId, isOwner };
  return { sessionId, accountId, role, userIds: users.map((user) => user.id), teacher };
}

/** Takes an access token, bare or as an Authorization header. Its session may since have ended. */
export async function claimedSession({ secrets }: Services, credential = ''): Promise<string> {
  const claims = await claimsOf(secrets, credential.replace(/^Bearer /i, ''));
  if (!claims) throw refusal('UNAUTHORIZED');
  return claims.sid;
}

export async function authenticate(services: Services, credential?: string): Promise<Caller> {
  const caller = await callerOf(services, await claimedSession(services, credential));
  if (!caller) throw refusal('UNAUTHORIZED');
  return caller;
}

/** Every request from the student app names its student, who must be of the signed-in account. */
export function ownStudent({ role, userIds }: Caller, studentId: unknown): string {
  const own = userIds.find((id) => id === studentId);
  if (role !== 'student' || !own) throw refusal('NOT_FOUND');
  return own;
}

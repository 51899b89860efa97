import { API_PATH, refusal, type App, type Inputs, type Tokens } from '@icc/api';
import { ACCESS_TOKEN_SECONDS, signAccessToken } from '../../platform/caller';
import { fromNow } from '../../platform/database/columns';
import type { Role } from '../../platform/database/tables';
import type { RequestContext } from '../../platform/routes';
import type { Services } from '../../platform/services';
import { describeAccount, ensureStudent } from './profiles';

type Held = Inputs['accounts']['refresh'];
type Device = Pick<Held, 'app' | 'delivery'>;

const ROLE_OF: Record<App, Role> = { student: 'student', console: 'teacher' };
const IDLE_DAYS: Record<App, number> = { student: 90, console: 30 };

export const sessionExpiry = (app: App) => fromNow(`${IDLE_DAYS[app]} days`);

const cookieName = (app: App) => `icc_${app}`;

const cookieOptions = ({ publicUrl }: Services) =>
  ({
    path: `${API_PATH}/auth`,
    httpOnly: true,
    sameSite: 'strict',
    secure: publicUrl.startsWith('https:'),
  }) as const;

/** The session and generation named by the refresh token that a device presents. */
export function heldToken({ secrets, request }: RequestContext, held: Held) {
  const token =
    held.delivery === 'cookie' ? request.cookies[cookieName(held.app)] : held.refreshToken;
  const [id, generation, accountId] =
    secrets.unseal(`refresh ${held.app}`, token ?? '')?.split(' ') ?? [];
  return id && accountId ? { id, accountId, generation: Number(generation) } : null;
}

export function forgetToken(context: RequestContext, { app }: Device): void {
  context.reply.clearCookie(cookieName(app), cookieOptions(context));
}

export async function issueTokens(
  context: RequestContext,
  { app, delivery }: Device,
  session: { id: string; accountId: string; generation: number },
): Promise<Tokens> {
  const { db, secrets, reply } = context;
  // The same token always has the same successor, so a refresh whose reply was lost can be repeated.
  const claims = [session.id, session.generation + 1, session.accountId].join(' ');
  const refreshToken = secrets.seal(`refresh ${app}`, claims);
  if (delivery === 'cookie') {
    const maxAge = IDLE_DAYS[app] * 24 * 60 * 60;
    reply.setCookie(cookieName(app), refreshToken, { ...cookieOptions(context), maxAge });
  }
  return {
    accessToken: await signAccessToken(secrets, session.accountId, session.id),
    expiresInSeconds: ACCESS_TOKEN_SECONDS,
    refreshToken: delivery === 'body' ? refreshToken : null,
    account: await describeAccount(db, { accountId: session.accountId, role: ROLE_OF[app] }),
  };
}

/** Call it only once the caller has proved that the account is theirs. */
export async function openSession(context: RequestContext, device: Device, accountId: string) {
  const { db } = context;
  const role = ROLE_OF[device.app];
  if ((await describeAccount(db, { accountId, role })).users.length === 0) {
    if (role === 'teacher') throw refusal('NOT_A_TEACHER');
    await ensureStudent(db, accountId);
  }

  const session = await db
    .insertInto('session')
    .values({ accountId, role, expiresAt: sessionExpiry(device.app) })
    .returning(['id', 'accountId', 'generation'])
    .executeTakeFirstOrThrow();
  return issueTokens(context, device, session);
}

export async function endSessions({ db, bus }: Services, by: 'id' | 'accountId', id: string) {
  const ended = await db.deleteFrom('session').where(by, '=', id).returning('id').execute();
  for (const session of ended) bus.send({ type: 'sessionEnded', sessionId: session.id });
}

import { exchange, type Outgoing } from './exchange';
import { createApi } from './link';
import { createSession, type SessionOptions } from './session';
import { listen, type ChangeListener } from './socket';
import { createUpload } from './upload';

export * from './failures';
export type { Api } from './link';
export type { Account, RefreshTokenStore, Session, Tokens } from './session';
export type { DeviceFile } from './transfer';
export { uploadResult } from './upload';

/** A slower reply, such as one that waited for a phone to wake, no longer tells the time. */
const PROMPT_REPLY_MS = 5_000;

interface ClientOptions extends SessionOptions {
  serverUrl: string;
  /** Gets the server's time with each prompt reply. */
  onServerTime?: (time: number) => void;
}

export function createClient({ serverUrl, onServerTime, ...options }: ClientOptions) {
  const auth = createApi(serverUrl, send).accounts;
  const session = createSession(auth, options);

  async function send(request: Outgoing, token?: string) {
    const sentAt = Date.now();
    const response = await exchange(request, token);
    const time = Date.parse(response.headers.get('date') ?? '');
    if (time && Math.abs(Date.now() - sentAt) < PROMPT_REPLY_MS) onServerTime?.(time);
    return response;
  }

  async function sendSignedIn(request: Outgoing) {
    const token = await session.accessToken();
    const response = await send(request, token);
    return response.status === 401 ? send(request, await session.accessToken(token)) : response;
  }

  return {
    serverUrl,
    /** For the routes that need no session: codes, signing up and in, and invitations. */
    auth,
    session,
    api: createApi(serverUrl, sendSignedIn),
    upload: createUpload(serverUrl, session),
    listen: (listener: ChangeListener) => listen(serverUrl, session, listener),
  };
}

export type Client = ReturnType<typeof createClient>;

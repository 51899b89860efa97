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

export function createClient({ serverUrl, ...options }: SessionOptions & { serverUrl: string }) {
  const auth = createApi(serverUrl, exchange).accounts;
  const session = createSession(auth, options);

  async function sendSignedIn(request: Outgoing) {
    const token = await session.accessToken();
    const response = await exchange(request, token);
    return response.status === 401 ? exchange(request, await session.accessToken(token)) : response;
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

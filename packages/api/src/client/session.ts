import type { Outputs } from '../contract';
import type { App } from '../protocol';
import { refusal, refusalOf } from './failures';
import type { Api } from './link';

export type Tokens = Outputs['accounts']['signIn'];
export type Account = Tokens['account'];

/** A phone's secure storage. `read` rejects while the phone is locked, which ends no session. */
export interface RefreshTokenStore {
  read(): Promise<string | null>;
  write(token: string | null): Promise<void>;
}

export interface SessionOptions {
  app: App;
  /** Browsers pass none, as their refresh token is an httpOnly cookie. */
  tokenStore?: RefreshTokenStore;
  /** Gets the account at each sign-in and refresh, and null when the session has ended. */
  onAccount?: (account: Account | null, isDeleted: boolean) => void;
}

const RENEW_EARLY_MS = 60_000;

export function createSession(auth: Api['accounts'], options: SessionOptions) {
  const { app, tokenStore, onAccount } = options;
  const device = { app, delivery: tokenStore ? 'body' : 'cookie' } as const;

  let access: { token: string; accountId: string; renewAt: number } | undefined;
  let refreshing: Promise<string> | undefined;
  // Counts sign-ins and sign-outs, so that a slow refresh can't bring back the session before one.
  let epoch = 0;

  const held = async () => ({ ...device, refreshToken: (await tokenStore?.read()) ?? undefined });

  async function keep(tokens: Tokens | null, isDeleted = false) {
    await tokenStore?.write(tokens?.refreshToken ?? null);
    access = tokens
      ? {
          token: tokens.accessToken,
          accountId: tokens.account.id,
          renewAt: Date.now() + tokens.expiresInSeconds * 1000 - RENEW_EARLY_MS,
        }
      : undefined;
    onAccount?.(tokens?.account ?? null, isDeleted);
  }

  async function refresh() {
    const startedIn = epoch;
    const askedFor = access?.accountId;
    try {
      const tokens = await auth.refresh(await held());
      if (startedIn === epoch) await keep(tokens);
    } catch (error) {
      const refused = refusalOf(error);
      if (refused?.code !== 'SESSION_ENDED') throw error;
      if (startedIn === epoch) await keep(null, refused.data.isDeleted);
    }
    // Another tab may have signed someone else in, and what waits here must not go in their name.
    if (!access || (askedFor && askedFor !== access.accountId)) throw refusal('SESSION_ENDED');
    return access.token;
  }

  return {
    /** Spread into the input of a sign-in. */
    device,

    /** Takes the reply of any sign-in. */
    async begin(tokens: Tokens) {
      epoch += 1;
      await keep(tokens);
    },

    /** Refreshes once, however many callers wait. Pass a token that the server has refused. */
    async accessToken(refused?: string): Promise<string> {
      if (access && access.token !== refused && Date.now() < access.renewAt) return access.token;
      refreshing ??= refresh().finally(() => (refreshing = undefined));
      return refreshing;
    },

    /** Signs this device out at once. If the server could not be told, it rejects: call it again. */
    async end() {
      const endedIn = ++epoch;
      access = undefined;
      onAccount?.(null, false);
      // Only the token names the session, so it is held until the server has heard.
      await auth.signOut(await held());
      if (endedIn === epoch) await tokenStore?.write(null);
    },
  };
}

export type Session = ReturnType<typeof createSession>;

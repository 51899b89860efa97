import { createClient, type Account, type Tokens } from '@icc/api';
import { preferredLanguage, type Language } from '@icc/domain';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { forgetPreferencesOf, restorePreferences, setPreferences } from '../../device/preferences';
import { refreshTokenStore } from '../../device/refresh-token';
import { clockLag, hearServerTime, restoreClock } from '../../device/steady-clock';
import { openStore } from '../../device/store';
import { showLanguage } from '../../i18n';
import { createStudents } from './students';

export type User = Account['users'][number];

interface Remembered {
  account: Account | null;
  /** The child who is studying. Null until a family says who. */
  activeId: string | null;
  /** `unconfirmed` is a sign-out that the server has yet to hear of. */
  ending: 'refused' | 'deleted' | 'unconfirmed' | null;
}

const SIGNED_OUT: Remembered = { account: null, activeId: null, ending: null };

const ignore = () => undefined;

export const activeUser = ({ account, activeId }: Omit<Remembered, 'ending'>) =>
  account?.users.find(({ id }) => id === activeId || account.users.length === 1);

/** Who is signed in on this device. It is remembered, so the app opens with no network. */
export function createAccountKeeper(serverUrl: string) {
  const saved = openStore<Remembered>('device');
  const state = createStore(() => ({ ...SIGNED_OUT, isRestored: false }));
  let restoring: Promise<void> | undefined;
  let confirming: Promise<void> | undefined;
  let chosenAtWelcome: Language | undefined;

  const client = createClient({
    serverUrl,
    app: 'student',
    tokenStore: refreshTokenStore,
    onServerTime: hearServerTime,
    onAccount(account, isDeleted) {
      const ending = isDeleted ? 'deleted' : 'refused';
      // The refresh token outlives a sign-out made offline, and must not sign anyone back in.
      if (state.getState().account) void remember({ account, ending: account ? null : ending });
    },
  });
  const students = createStudents(client);

  // A clock can be set back unseen while the app is away, and a test begun later must not pay.
  AppState.addEventListener('change', () => clockLag.setState(null));

  async function speak(language: Language) {
    await showLanguage(language);
    setPreferences({ language });
  }

  async function remember(change: Partial<Remembered>) {
    const before = state.getState();
    const { account, activeId, ending } = { ...before, ...change };
    const user = activeUser({ account, activeId });
    const next = { account, ending, activeId: user?.id ?? null };
    const gone = before.account?.users.filter(
      (was) => !account?.users.some(({ id }) => id === was.id),
    );
    const isForGood = ending === 'deleted' || account?.id === before.account?.id;
    state.setState(next);
    if (ending === 'deleted' && before.account) forgetPreferencesOf(before.account.id);
    // Neither a full disk nor a language that fails to load may stop a sign-in or a sign-out.
    await Promise.allSettled([
      saved.set('account', next),
      user && speak(user.language),
      ...(gone ?? []).map(({ id }) => (isForGood ? students.erase(id) : students.putAway(id))),
    ]);
  }

  function confirmSignOut() {
    confirming ??= client.session
      .end()
      .then(() => (state.getState().ending === 'unconfirmed' ? remember(SIGNED_OUT) : undefined))
      .catch(ignore)
      .finally(() => (confirming = undefined));
    return confirming;
  }

  /** It goes by the disk, where another tab's later sign-in would show. */
  async function repeatSignOut() {
    const remembered = await saved.get('account').catch(ignore);
    if (remembered?.ending === 'unconfirmed') await confirmSignOut();
  }

  async function restore() {
    const [{ language }, remembered] = await Promise.all([
      restorePreferences(),
      saved.get('account'),
      restoreClock(),
    ]);
    state.setState(remembered ?? SIGNED_OUT);
    if (remembered?.ending === 'unconfirmed') void confirmSignOut();
    await showLanguage(language ?? preferredLanguage(getLocales().map((l) => l.languageTag)));
  }

  /** A reply can arrive after its account has signed out. */
  async function accept({ account }: { account: Account }) {
    if (account.id === state.getState().account?.id) await remember({ account });
  }

  const updateProfile = ({ id, displayName, language }: User) =>
    client.api.accounts.updateProfile({ userId: id, displayName, language }).then(accept);

  return {
    client,
    state,
    studentOf: students.get,
    accept,
    updateProfile,
    repeatSignOut,

    restore: () =>
      (restoring ??= restore()
        .catch(ignore)
        .then(() => state.setState({ isRestored: true }))),

    refresh: () => void client.api.accounts.me().then(accept, ignore),

    /** Null asks a family who is studying. */
    switchTo: (activeId: string | null) => void remember({ activeId }),

    /** Before signing in. The choice then outranks the one stored for someone studying alone. */
    async chooseLanguage(language: Language) {
      await speak(language);
      chosenAtWelcome = language;
    },

    async signIn(tokens: Tokens) {
      const user = activeUser({ account: tokens.account, activeId: null });
      const language = chosenAtWelcome;
      const changed = user && language && language !== user.language && { ...user, language };
      chosenAtWelcome = undefined;

      await client.session.begin(tokens);
      const users = changed ? [changed] : tokens.account.users;
      await remember({ account: { ...tokens.account, users }, ending: null });
      if (changed) await updateProfile(changed).catch(ignore);
    },

    async signOut() {
      const cleared = remember({ account: null, ending: 'unconfirmed' });
      await Promise.all([cleared, confirmSignOut()]);
    },

    /** It needs no session, and also clears the work that an earlier sign-out left here. */
    async deleteAccount(credentials: { email: string; password: string }) {
      const { accountId, userIds } = await client.auth.deleteAccount(credentials);
      forgetPreferencesOf(accountId);
      await remember({ account: null, ending: 'deleted' });
      await Promise.allSettled([client.session.end(), ...userIds.map(students.erase)]);
    },
  };
}

export type AccountKeeper = ReturnType<typeof createAccountKeeper>;

import { createClient, type Account, type Tokens } from '@icc/api';
import { preferredLanguage, type Language } from '@icc/domain';
import { getLocales } from 'expo-localization';
import { createStore } from 'zustand';
import { restorePreferences, setPreferences } from '../../device/preferences';
import { refreshTokenStore } from '../../device/refresh-token';
import { openStore } from '../../device/store';
import { showLanguage } from '../../i18n';
import { openStudent, type Student } from '../../offline';
import { dropCachedMedia } from '../media';

export type User = Account['users'][number];

interface Remembered {
  account: Account | null;
  /** `unconfirmed` is a sign-out that the server has yet to hear of. */
  ending: 'refused' | 'unconfirmed' | null;
}

const SIGNED_OUT: Remembered = { account: null, ending: null };

const ignore = () => undefined;

/** Who is signed in on this device. It is remembered, so the app opens with no network. */
export function createAccountKeeper(serverUrl: string) {
  const saved = openStore<Remembered>('device');
  const state = createStore(() => ({ ...SIGNED_OUT, isRestored: false }));
  const students = new Map<string, Student>();
  let restoring: Promise<void> | undefined;
  let chosenAtWelcome: Language | undefined;

  const client = createClient({
    serverUrl,
    app: 'student',
    tokenStore: refreshTokenStore,
    onAccount(account) {
      // A browser's cookie outlives a sign-out made offline, and must not sign anyone back in.
      if (state.getState().account) void remember({ account, ending: account ? null : 'refused' });
    },
  });

  function studentOf(id: string): Student {
    const student = students.get(id) ?? openStudent(client, id);
    students.set(id, student);
    return student;
  }

  /** Unsent work stays, and goes when this account next signs in. */
  async function clearCopies({ id }: User) {
    studentOf(id).outbox.stop();
    await Promise.all([studentOf(id).cache.forget(), dropCachedMedia(id)]);
  }

  async function speak(language: Language) {
    await showLanguage(language);
    setPreferences({ language });
  }

  async function remember(next: Remembered) {
    const users = next.account?.users ?? [];
    const gone = state
      .getState()
      .account?.users.filter((was) => !users.some(({ id }) => id === was.id));
    state.setState(next);
    // Neither a full disk nor a language that fails to load may stop a sign-in or a sign-out.
    await Promise.allSettled([
      saved.set('account', next),
      users[0] && speak(users[0].language),
      ...(gone ?? []).map(clearCopies),
    ]);
  }

  async function confirmSignOut() {
    await client.session.end();
    if (state.getState().ending === 'unconfirmed') await remember(SIGNED_OUT);
  }

  async function restore() {
    const [{ language }, remembered] = await Promise.all([
      restorePreferences(),
      saved.get('account'),
    ]);
    state.setState(remembered ?? SIGNED_OUT);
    if (remembered?.ending === 'unconfirmed') confirmSignOut().catch(ignore);
    await showLanguage(language ?? preferredLanguage(getLocales().map((l) => l.languageTag)));
  }

  async function updateProfile({ id, ...profile }: User) {
    const { account } = await client.api.accounts.updateProfile({ userId: id, ...profile });
    await refreshWith(account);
  }

  /** A reply can arrive after its account has signed out. */
  async function refreshWith(account: Account) {
    if (account.id === state.getState().account?.id) await remember({ account, ending: null });
  }

  return {
    client,
    state,
    studentOf,
    updateProfile,

    restore: () =>
      (restoring ??= restore()
        .catch(ignore)
        .then(() => state.setState({ isRestored: true }))),

    refresh: () => {
      client.api.accounts.me().then(({ account }) => refreshWith(account), ignore);
    },

    /** Before signing in. The choice then outranks the one stored with the account. */
    async chooseLanguage(language: Language) {
      await speak(language);
      chosenAtWelcome = language;
    },

    async signIn(tokens: Tokens) {
      const [user, ...siblings] = tokens.account.users;
      const language = chosenAtWelcome;
      const changed = user && language && language !== user.language && { ...user, language };
      chosenAtWelcome = undefined;

      await client.session.begin(tokens);
      const users = changed ? [changed, ...siblings] : tokens.account.users;
      await remember({ account: { ...tokens.account, users }, ending: null });
      if (changed) await updateProfile(changed).catch(ignore);
    },

    async signOut() {
      const cleared = remember({ account: null, ending: 'unconfirmed' });
      await Promise.all([cleared, confirmSignOut().catch(ignore)]);
    },
  };
}

export type AccountKeeper = ReturnType<typeof createAccountKeeper>;

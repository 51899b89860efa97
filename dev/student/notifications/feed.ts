import type { Notifications, PushMessage } from '@icc/ports';

const FEED_URL = process.env.EXPO_PUBLIC_PUSH_FEED_URL ?? 'http://localhost:4005';
const POLL_MS = 2_000;

/** Takes the place of a push service: while the app runs, it asks the dev server for news. */
export function feed(show: (push: PushMessage) => void): Pick<Notifications, 'token' | 'release'> {
  const token = `dev-${Math.random().toString(36).slice(2)}`;
  let timer: ReturnType<typeof setInterval> | undefined;

  async function collect() {
    const response = await fetch(`${FEED_URL}/${token}`);
    ((await response.json()) as PushMessage[]).forEach(show);
  }

  return {
    token() {
      clearInterval(timer);
      timer = setInterval(() => void collect().catch(() => undefined), POLL_MS);
      return Promise.resolve(token);
    },
    release: () => Promise.resolve(clearInterval(timer)),
  };
}

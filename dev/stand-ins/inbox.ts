import { EventEmitter, once } from 'node:events';
import type { Mail, Mailer } from '@icc/ports';

const WAIT_MS = 30_000;

/** Keeps mail instead of sending it. */
export function createInbox() {
  const messages: Mail[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);

  const mailer: Mailer = {
    send(mail) {
      messages.unshift(mail);
      arrivals.emit(mail.to, mail);
      return Promise.resolve();
    },
  };

  return {
    mailer,
    /** Newest first. */
    messages,

    /** The mail that an action causes to be sent to an address. */
    async mailAfter(action: () => Promise<unknown>, to: string): Promise<Mail> {
      const arrival = once(arrivals, to.toLowerCase(), { signal: AbortSignal.timeout(WAIT_MS) });
      const [[mail]] = await Promise.all([arrival as Promise<[Mail]>, action()]);
      return mail;
    },
  };
}

export type Inbox = ReturnType<typeof createInbox>;

export const codeIn = ({ text }: Pick<Mail, 'text'>) => /^\d{6}$/m.exec(text)?.[0] ?? '';
export const linkIn = ({ text }: Pick<Mail, 'text'>) => /^http\S+/m.exec(text)?.[0] ?? '';

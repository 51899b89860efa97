import { EventEmitter } from 'node:events';
import type { Change } from '@icc/api';
import pg from 'pg';
import type { Log } from './log';

export type Notice =
  | { type: 'changed'; userIds: string[]; change: Change }
  | { type: 'sessionEnded'; sessionId: string }
  | { type: 'room'; liveSessionId: string }
  /** Raised locally after the bus was down, as notices sent meanwhile are gone. */
  | { type: 'interrupted' };

const CHANNEL = 'icc';
const NOTIFY_ALL = `select count(pg_notify('${CHANNEL}', notice::text)) from json_array_elements($1) as notice`;
const BATCH_MS = 50;
const RECONNECT_MS = 1_000;
/** Keeps a notice under PostgreSQL's 8,000 bytes. */
const USERS_PER_NOTICE = 150;

/**
 * Carries notices to every server process. Send them after the commit, never inside it: a
 * transaction that notifies holds a lock on the whole cluster until its commit is on disk.
 */
export async function openBus(databaseUrl: string, pool: pg.Pool, log: Log) {
  const events = new EventEmitter<{ notice: [Notice] }>();
  const pending = new Set<string>();
  const warn = (err: unknown) => log.warn({ err }, 'Live updates were interrupted');
  let listener: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  async function listen() {
    const client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    listener = client;
    client.on('error', warn);
    client.on('notification', ({ payload = '' }) =>
      events.emit('notice', JSON.parse(payload) as Notice),
    );
    client.once('end', () => (retry = setTimeout(() => void listen().catch(warn), RECONNECT_MS)));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    events.emit('notice', { type: 'interrupted' });
  }

  async function flush() {
    const batch = [...pending];
    pending.clear();
    if (batch.length === 0) return;
    await pool
      .query({ name: 'notify', text: NOTIFY_ALL, values: [`[${batch.join()}]`] })
      .catch(warn);
  }

  function send(notice: Notice) {
    if (pending.size === 0) setTimeout(() => void flush(), BATCH_MS);
    pending.add(JSON.stringify(notice));
  }

  await listen();

  return {
    send,
    subscribe: (onNotice: (notice: Notice) => void) => void events.on('notice', onNotice),

    /** Tells these users' devices that something has changed. */
    announce(userIds: readonly string[], change: Change) {
      for (let start = 0; start < userIds.length; start += USERS_PER_NOTICE) {
        send({ type: 'changed', userIds: userIds.slice(start, start + USERS_PER_NOTICE), change });
      }
    },

    async close() {
      await flush();
      clearTimeout(retry);
      await listener.removeAllListeners('end').end();
    },
  };
}

export type Bus = Awaited<ReturnType<typeof openBus>>;

import { refusalOf, type Client, type RefusalCode } from '@icc/api';
import { createOutbox, type Failure } from '@icc/outbox';
import { randomUUID } from 'expo-crypto';
import { openStore } from '../device/store';
import { createCache } from './cache';
import { readsFor } from './reads';
import { send, SENDERS } from './senders';
import type { Student } from './student';
import type { Write } from './writes';

/** Refusals that say nothing against the work itself. */
const PASSING: Partial<Record<RefusalCode, Failure>> = {
  SESSION_ENDED: 'signedOut',
  UNAUTHORIZED: 'unanswered',
  TOO_MANY_TRIES: 'unanswered',
};

function classify(error: unknown): Failure {
  const refusal = refusalOf(error);
  return refusal ? (PASSING[refusal.code] ?? 'refused') : 'unanswered';
}

/** It reads and sends nothing until its cache is asked or its outbox is started. */
export function openStudent(client: Client, id: string): Student {
  const store = <T>(name: string) => openStore<T>(`students/${id}/${name}`);
  const student: Student = {
    id,
    client,
    store,
    reads: readsFor(client.api, id),
    cache: createCache(store('cache')),
    outbox: createOutbox<Write>({
      storage: store('outbox'),
      newId: randomUUID,
      send: (entry) => send(entry, student),
      laneOf: ({ type }) => SENDERS[type].lane,
      classify,
    }),
  };
  store('outbox').watch(() => void student.outbox.load());
  return student;
}

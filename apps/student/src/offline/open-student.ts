import { failureOf, type Client } from '@icc/api';
import { createOutbox } from '@icc/outbox';
import { randomUUID } from 'expo-crypto';
import { openStore } from '../device/store';
import { createCache } from './cache';
import { readsFor } from './reads';
import { send } from './senders';
import type { Student } from './student';
import type { Write } from './writes';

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
      laneOf: ({ type }) => (type === 'uploadTake' ? 'uploads' : 'answers'),
      seriesOf: ({ type, payload }) => (type === 'askQuestion' ? payload.classId : undefined),
      classify: failureOf,
    }),
  };
  store('outbox').watch(() => void student.outbox.load());
  return student;
}

import type { Client } from '@icc/api';
import type { Outbox } from '@icc/outbox';
import type { Store } from '../device/store';
import { requiredContext } from '../required-context';
import type { Cache } from './cache';
import type { Reads } from './reads';
import type { Write } from './writes';

/** All that the device holds for one student. Siblings on a phone share none of it. */
export interface Student {
  id: string;
  client: Client;
  reads: Reads;
  cache: Cache;
  outbox: Outbox<Write>;
  /** A store for work in hand, such as a test being sat. Signing out leaves it alone. */
  store: <T>(name: string) => Store<T>;
}

export const [StudentContext, useStudent] = requiredContext<Student>('A student');

/**
 * A write as it is stored. It is only ever added and removed, never changed, so two tabs can share
 * a storage without a lock: at worst both send it, and its id makes the repeat harmless.
 */
export type Entry<Write> = Write & {
  id: string;
  /** Milliseconds by the device's clock. */
  createdAt: number;
  /** Keeps the order when that clock is changed. */
  position: number;
  /** The ids of entries that must arrive first. */
  after: string[];
};

/** What the caller of `add` may choose. */
export type Label = Pick<Entry<unknown>, 'id' | 'after' | 'createdAt'>;

export interface Delivery {
  status: 'waiting' | 'sending' | 'refused';
  /** Tries that have failed since the outbox was opened. */
  failures: number;
}

export type Item<Write> = Entry<Write> & Delivery;

export type Failure =
  /** Nothing is known, as after a timeout. The entry is tried again by itself. */
  | 'unanswered'
  /** A definite no. The entry is kept until it is retried, or the outbox is next opened. */
  | 'refused'
  /** Nothing more is sent until the outbox is started again. */
  | 'signedOut';

export interface OutboxStorage<Write> {
  keys(): Promise<string[]>;
  get(id: string): Promise<Entry<Write> | undefined>;
  set(id: string, entry: Entry<Write>): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface OutboxOptions<Write> {
  storage: OutboxStorage<Write>;
  newId: () => string;
  /** Resolves once the server has the write. Only then is the entry removed. */
  send: (entry: Entry<Write>) => Promise<void>;
  classify: (error: unknown) => Failure;
  /** Each lane sends one entry at a time, beside the others, so a slow upload delays no answer. */
  laneOf?: (write: Write) => string;
  /** Entries of one series arrive in order. Unlike with `after`, a refused one holds none back. */
  seriesOf?: (write: Write) => string | undefined;
}

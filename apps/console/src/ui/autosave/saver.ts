import { isRefusal, refusalOf } from '@icc/api';
import { hashKey } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { newId } from '../../platform';
import type { UnsavedCopy } from './unsaved-copy';

export interface Versioned<T> {
  version: string;
  value: T;
}

export interface Remote<T> {
  save: (value: T, versions: { version: string; basedOn: string[] }) => Promise<unknown>;
  /** What the server holds now, read afresh to settle a conflict. */
  load: () => Promise<Versioned<T>>;
  /** A value that fails this stays in the editor and the browser, and isn't sent. */
  isValid?: (value: T) => boolean;
  onSaved?: (saved: Versioned<T>) => void;
}

export interface SaveState<T> {
  value: T;
  status: 'saved' | 'saving' | 'offline' | 'invalid' | 'refused' | 'conflict';
  error: unknown;
  /** Counts the times that the value was replaced from outside. Key uncontrolled inputs by it. */
  generation: number;
}

const SAVE_EVERY_MS = 1_000;
const LONGEST_RETRY_MS = 15_000;

/** Keeps one document saved: one request at a time, repeated until the server answers it. */
export function createSaver<T>(stored: Versioned<T>, firstRemote: Remote<T>, copy: UnsavedCopy<T>) {
  const recovered = copy.recover();
  const store = createStore<SaveState<T>>(() => ({
    value: recovered ? recovered.value : stored.value,
    status: recovered ? 'saving' : 'saved',
    error: null,
    generation: 0,
  }));
  const { getState, setState } = store;

  let remote = firstRemote;
  let basedOn = recovered?.basedOn ?? [stored.version];
  const seen = new Set([stored.version, ...basedOn]);
  /** Sent, with no answer yet. It is repeated unchanged, which keeps `basedOn` short. */
  let unanswered: Versioned<T> | undefined;
  let running: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const keepCopy = () => copy.write({ value: getState().value, basedOn });
  const saveIn = (ms: number) => (timer ??= setTimeout(() => void save(), ms));

  function adopt({ version, value }: Versioned<T>) {
    seen.add(version);
    basedOn = [version];
    copy.clear();
    setState({ value, status: 'saved', generation: getState().generation + 1 });
  }

  async function send(sending: Versioned<T>): Promise<Versioned<T>> {
    seen.add(sending.version);
    const before = basedOn;
    basedOn = [...new Set([...before, sending.version])];
    keepCopy();
    try {
      await remote.save(sending.value, { version: sending.version, basedOn });
      return sending;
    } catch (error) {
      if (refusalOf(error)) basedOn = before;
      if (!isRefusal(error, 'STALE_VERSION')) throw error;
      // Another tab may have saved this very text, which leaves nothing to choose between.
      const theirs = await remote.load();
      if (hashKey([theirs.value]) !== hashKey([sending.value])) throw error;
      return { version: theirs.version, value: sending.value };
    }
  }

  function succeed(saved: Versioned<T>) {
    unanswered = undefined;
    failures = 0;
    seen.add(saved.version);
    basedOn = [saved.version];
    const isLatest = saved.value === getState().value;
    if (isLatest) copy.clear();
    else keepCopy();
    setState({ status: isLatest ? 'saved' : 'saving', error: null });
    remote.onSaved?.(saved);
  }

  function fail(error: unknown) {
    if (!refusalOf(error)) {
      saveIn(Math.min(SAVE_EVERY_MS * 2 ** failures++, LONGEST_RETRY_MS));
      return setState({ status: 'offline', error });
    }
    const isLatest = unanswered?.value === getState().value;
    unanswered = undefined;
    if (isRefusal(error, 'STALE_VERSION')) return setState({ status: 'conflict', error });
    setState({ status: isLatest ? 'refused' : 'saving', error });
  }

  /** Starts a request if one is needed, or joins the one in flight. */
  async function save() {
    clearTimeout(timer);
    timer = undefined;
    const { status, value } = getState();
    if (running || status === 'saved' || status === 'conflict') return running;
    if (!unanswered && remote.isValid?.(value) === false) return setState({ status: 'invalid' });

    unanswered ??= { version: newId(), value };
    running = send(unanswered)
      .then(succeed, fail)
      .finally(() => {
        running = undefined;
        if (getState().status === 'saving') saveIn(SAVE_EVERY_MS);
      });
    return running;
  }

  /** Saves now. Resolves to the stored version, or to null if the text could not be saved. */
  async function flush(): Promise<string | null> {
    // Another tab may have taken over this one's copy.
    if (getState().status !== 'saved') keepCopy();
    do await save();
    while (getState().status === 'saving');
    return getState().status === 'saved' ? (basedOn[0] ?? null) : null;
  }

  function edit(value: T) {
    const { status } = getState();
    setState({ value, status: status === 'conflict' || status === 'offline' ? status : 'saving' });
    copy.writeSoon({ value, basedOn });
    saveIn(SAVE_EVERY_MS);
  }

  if (recovered) saveIn(0);

  return {
    store,
    edit,
    flush,
    connect: (latest: Remote<T>) => void (remote = latest),

    /** Follows someone else's save, unless there are edits here or the read was an old one. */
    receive(read: Versioned<T>) {
      if (getState().status === 'saved' && !seen.has(read.version)) adopt(read);
      seen.add(read.version);
    },

    keepMine: async () => {
      const { version } = await remote.load();
      seen.add(version);
      basedOn = [version];
      setState({ status: 'saving' });
      await flush();
    },

    /** Resolves to a function that brings this editor's text back. */
    takeTheirs: async () => {
      const theirs = await remote.load();
      const mine = getState().value;
      adopt(theirs);
      remote.onSaved?.(theirs);
      return () => {
        edit(mine);
        setState({ generation: getState().generation + 1 });
      };
    },
  };
}

export type Saver<T> = ReturnType<typeof createSaver<T>>;

import { isRefusal, MEDIA_PURPOSES } from '@icc/api';
import type { Client, MediaKind, MediaPurpose, RefFor } from '@icc/api';
import { createStore, type StoreApi } from 'zustand';
import { newId } from '../../../platform';
import { askBeforeLeaving } from '../ask-before-leaving';
import { redraw } from './redraw';

/** Above this, a sound is probably uncompressed, and quicker to shrink than to send. */
const LARGE_SOUND_BYTES = 8 * 1024 * 1024;

export type UploadState =
  | { phase: 'converting' | 'sending'; progress: number }
  | { phase: 'failed'; error: unknown; canRetry: boolean }
  | { phase: 'ended' };

export interface Upload {
  id: string;
  kind: MediaKind;
  state: StoreApi<UploadState>;
  retry: () => void;
  /** Also dismisses a failure. */
  cancel: () => void;
  onEnd: (listener: () => void) => void;
}

const isFilesFault = (error: unknown) =>
  isRefusal(
    error,
    'UNSUPPORTED_FILE',
    'DAMAGED_FILE',
    'EMPTY_FILE',
    'TOO_LARGE',
    'TOO_LONG',
    'TOO_MANY_PIXELS',
  );

/** Takes one file to the server, converting it on the way if need be. It needs no component. */
export function beginUpload<P extends MediaPurpose>(
  client: Pick<Client, 'upload'>,
  purpose: P,
  original: Blob,
  onUploaded: (ref: RefFor<P>) => void,
): Upload {
  const id = newId();
  const kind: MediaKind = MEDIA_PURPOSES[purpose].kind;
  const state = createStore<UploadState>(() => ({ phase: 'sending', progress: 0 }));
  const work = new AbortController();
  const { signal } = work;
  let converted: Blob | undefined;

  function enter(phase: 'converting' | 'sending') {
    let shown: number | undefined;
    const onProgress = (fraction: number) => {
      // A conversion reports every packet, and drawing each would take longer than the work.
      const progress = Math.floor(fraction * 100) / 100;
      if (progress !== shown && !signal.aborted) state.setState({ phase, progress }, true);
      shown = progress;
    };
    onProgress(0);
    return { onProgress, signal };
  }

  async function send(mustConvert: boolean): Promise<RefFor<P>> {
    if (mustConvert && !converted) {
      const watcher = enter('converting');
      converted = await (kind === 'image'
        ? redraw(original)
        : (await import('./convert')).convert(kind, original, watcher));
    }
    try {
      return await client.upload({ id, purpose, file: converted ?? original, ...enter('sending') });
    } catch (error) {
      if (!converted && isRefusal(error, 'UNSUPPORTED_FILE')) return send(true);
      throw error;
    }
  }

  async function attempt() {
    const isLargeSound = kind === 'audio' && original.size > LARGE_SOUND_BYTES;
    try {
      const ref = await send(isLargeSound || (kind === 'video' && original.size > 0));
      if (!signal.aborted) onUploaded(ref);
      end();
    } catch (error) {
      if (signal.aborted) return;
      if (isFilesFault(error)) work.abort();
      state.setState({ phase: 'failed', error, canRetry: !signal.aborted }, true);
    }
  }

  function retry() {
    if (state.getState().phase === 'failed' && !signal.aborted) void attempt();
  }

  function end() {
    work.abort();
    state.setState({ phase: 'ended' }, true);
  }

  function onEnd(listener: () => void) {
    state.subscribe(({ phase }) => phase === 'ended' && listener());
  }

  askBeforeLeaving(signal);
  window.addEventListener('online', retry, { signal });
  void attempt();
  return { id, kind, state, retry, cancel: end, onEnd };
}

import { LIMITS, type AudioRef } from '@icc/domain';
import { useEffect, useRef, useState } from 'react';
import { notifyError } from '../../../ui';
import { useRecorder } from '../../../ui/media';
import { useDesk } from '../../desk/desk-provider';

/** One microphone for the reply and all its pins. Each note has a name, to tell it from the others. */
export function useVoice() {
  const desk = useDesk();
  const recorder = useRecorder();
  const { recording, isStarting, problem, stop } = recorder;
  const [target, setTarget] = useState<string>();
  const take = useRef({ durationMs: 0, hasBegun: false, kept: Promise.resolve(true) });

  useEffect(() => {
    const running = take.current;
    running.hasBegun ||= recording !== null;
    return recording?.subscribe(({ elapsedMs }) => {
      running.durationMs = Math.round(elapsedMs);
      if (elapsedMs >= LIMITS.voiceNoteMs) stop();
    });
  }, [recording, stop]);

  function toggle(name: string, onKept: (voice: AudioRef) => void) {
    if (recording || isStarting) return stop();
    setTarget(name);
    const keep = async (file: Blob) => {
      onKept({ mediaId: await desk.keepVoice(file), durationMs: begun.durationMs });
      return true;
    };
    const kept = new Promise<Blob>(recorder.start).then(keep).catch((error: unknown) => {
      notifyError(error);
      return false;
    });
    const begun: typeof take.current = { durationMs: 0, hasBegun: false, kept };
    take.current = begun;
  }

  /** Ends a recording, and resolves once it is kept; to false if it was lost. */
  async function finish() {
    const { hasBegun, kept } = take.current;
    take.current.hasBegun = false;
    if (recording || isStarting) stop();
    return !hasBegun || kept;
  }

  function discard() {
    take.current.hasBegun = false;
    recorder.discard();
  }

  const statusOf = (name: string) =>
    name === target ? { recording, problem } : { recording: null, problem: null };

  return { recorder: { ...recorder, discard }, target, statusOf, toggle, finish };
}

export type Voice = ReturnType<typeof useVoice>;
export type VoiceStatus = ReturnType<Voice['statusOf']>;

import { audioSchema, type AudioRef } from '../../content/media';
import { LIMITS } from '../../limits';
import { integer, record } from '../../validation/fields';

/** A recorder stops a moment after it is told to. */
const GRACE_MS = 1_000;

const take = audioSchema.shape({ durationMs: integer(1, LIMITS.recordingMs + GRACE_MS) });

interface Takes {
  recording: AudioRef;
  later?: AudioRef[];
}

export const takesOf = ({ recording, later = [] }: Takes) => [recording, ...later];

export const lengthOf = (takes: readonly AudioRef[]) =>
  takes.reduce((total, { durationMs }) => total + durationMs, 0);

/** What the kinds that are answered by voice share. */
export const recording = {
  take,
  answer: record({ recording: take }),
  logic: {
    needsPrompt: false,
    isComplete: () => true,
    mark: 'byTeacher',

    summarise(_question: unknown, given: Takes) {
      const seconds = Math.ceil(lengthOf(takesOf(given)) / 1000);
      return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    },
  },
} as const;

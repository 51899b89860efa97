import type { InferType } from 'yup';
import { audioSchema } from '../../content/media';
import { LIMITS } from '../../limits';
import { integer, record } from '../../validation/fields';

/** A recorder stops a moment after it is told to. */
const GRACE_MS = 1_000;

const answer = record({
  recording: audioSchema.shape({ durationMs: integer(1, LIMITS.recordingMs + GRACE_MS) }),
});

/** What the kinds that are answered by voice share. */
export const recording = {
  answer,
  logic: {
    needsPrompt: false,
    isComplete: () => true,
    mark: 'byTeacher',

    summarise(_question: unknown, given: InferType<typeof answer>) {
      const seconds = Math.ceil(given.recording.durationMs / 1000);
      return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    },
  },
} as const;

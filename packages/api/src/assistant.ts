import { LIMITS, type ModelFailure } from '@icc/domain';

/** Samples a second, as speech models take them. */
export const SPEECH_RATE = 16_000;

export const MAX_SPEECH_SAMPLES = (SPEECH_RATE * LIMITS.spokenRequestMs) / 1000;
export const MAX_SPEECH_BASE64 = Math.ceil((MAX_SPEECH_SAMPLES * 2) / 3) * 4;

export const TRANSCRIPTS_PATH = '/assistant/transcripts';

/** Why the assistant has nothing to show. */
export type AssistantFailure =
  ModelFailure | 'notSetUp' | 'nothingHeard' | 'notUnderstood' | 'noCourse' | 'noClass';

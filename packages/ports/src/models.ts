import type { Language, ModelFailure } from '@icc/domain';

/** Where a request goes, as teachers are told before they send one. */
export interface ModelProvider {
  name: string;
  /** Null when nothing leaves the server. */
  host: string | null;
}

export type { ModelFailure };
export type ModelReply = { text: string } | { failure: ModelFailure };

export interface Turn {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface Prompt {
  turns: Turn[];
  /** The JSON Schema that the reply should keep to. Nothing guarantees that it does. */
  format: { name: string; schema: Record<string, unknown> };
}

export interface Speech {
  /** One channel of 16-bit little-endian samples. */
  samples: Uint8Array;
  sampleRate: number;
  language: Language;
}

// Both reject only once `signal` has aborted.

export interface Drafter {
  provider: ModelProvider;
  reply(prompt: Prompt, signal?: AbortSignal): Promise<ModelReply>;
}

export interface Transcriber {
  provider: ModelProvider;
  transcribe(speech: Speech, signal?: AbortSignal): Promise<ModelReply>;
}

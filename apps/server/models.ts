import { openAiDrafter, openAiTranscriber } from '@icc/openai-compatible';
import type { InferType } from 'yup';
import type { modelSettings } from './src/settings';

/** Each of the assistant's two models exists only if its address is set. */
export function modelsFrom(settings: InferType<typeof modelSettings>) {
  const [drafter, transcriber] = (['DRAFTER', 'TRANSCRIBER'] as const).map((name) => {
    const url = settings[`${name}_URL`];
    const timeoutMs = settings.MODEL_TIMEOUT_SECONDS * 1000;
    return url
      ? { url, model: settings[`${name}_MODEL`], key: settings[`${name}_KEY`], timeoutMs }
      : undefined;
  });
  return {
    drafter: drafter && openAiDrafter(drafter),
    transcriber: transcriber && openAiTranscriber(transcriber),
  };
}

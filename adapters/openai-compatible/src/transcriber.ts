import type { Transcriber } from '@icc/ports';
import { object, string } from 'yup';
import { connect, type ModelServer } from './connect';
import { wavFile } from './wav';

const transcriptSchema = object({ text: string().defined() }).required();

/** `url` is the whole address, since whisper.cpp has a path of its own. */
export function openAiTranscriber(server: ModelServer): Transcriber {
  const { provider, call } = connect(server);
  return {
    provider,
    transcribe: (speech, cancel) =>
      call(async (client, signal) => {
        const transcript = await client.audio.transcriptions.create(
          {
            file: wavFile(speech),
            model: server.model,
            // Without it, whisper.cpp hears English.
            language: speech.language,
            response_format: 'json',
          },
          { path: server.url, signal },
        );
        return { text: transcriptSchema.validateSync(transcript, { strict: true }).text };
      }, cancel),
  };
}

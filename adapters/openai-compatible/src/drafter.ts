import type { Drafter, ModelReply } from '@icc/ports';
import { array, object, string } from 'yup';
import { connect, type ModelServer } from './connect';

const completionSchema = object({
  choices: array(
    object({
      finish_reason: string().nullable(),
      message: object({ content: string().nullable(), refusal: string().nullable() }).required(),
    }),
  ).required(),
}).required();

function readCompletion(completion: unknown): ModelReply {
  const [choice] = completionSchema.validateSync(completion, { strict: true }).choices;
  if (!choice) return { failure: 'malformed' };
  const { finish_reason: ending, message } = choice;
  if (message.refusal || ending === 'content_filter') return { failure: 'refused' };
  if (ending === 'length') return { failure: 'cutOff' };
  return message.content ? { text: message.content } : { failure: 'malformed' };
}

/** `url` is the API's base, as in `https://api.openai.com/v1`. */
export function openAiDrafter(server: ModelServer): Drafter {
  const { provider, call } = connect(server);
  return {
    provider,
    reply: ({ turns, format }, cancel) =>
      call(async (client, signal) => {
        // Servers disagree on the name of a limit on tokens, so only the timeout bounds a reply.
        const completion = await client.chat.completions.create(
          {
            model: server.model,
            messages: turns,
            response_format: { type: 'json_schema', json_schema: { ...format, strict: true } },
          },
          { signal },
        );
        return readCompletion(completion);
      }, cancel),
  };
}

import { isRecord } from '@icc/domain';
import type { Drafter, Turn } from '@icc/ports';
import { toJsonSchema } from '../../../platform/json-schema';
import { failed } from '../failed';
import { createSalvage, type Salvage } from '../reading/salvage';

export interface Line {
  drafter: Drafter;
  signal: AbortSignal | undefined;
}

interface Question<T> {
  name: string;
  schema: object;
  instructions: string;
  facts: object;
  /** Undefined if nothing in the reply can be used. */
  read: (salvage: Salvage) => Promise<T | undefined>;
}

/** A server that ignores the format may wrap the object in prose. */
function objectIn(text: string) {
  try {
    const parsed: unknown = JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
    return isRecord(parsed) ? parsed : undefined;
  } catch {
    return undefined;
  }
}

async function readReply<T>(text: string, { read }: Question<T>) {
  const reply = objectIn(text);
  if (!reply) return { problems: ['It is not a JSON object.'] };
  const salvage = createSalvage(reply);
  const value = await read(salvage);
  const { faults } = salvage;
  return {
    problems: faults.map(({ advice }) => advice),
    usable: value === undefined ? undefined : { value, faults },
  };
}

/** A reply with faults is sent back once, and the better of the two is used. */
export async function* converse<T>({ drafter, signal }: Line, question: Question<T>) {
  const { name, instructions, facts } = question;
  const schema = toJsonSchema(question.schema, { additionalProperties: false });
  // llama.cpp holds the model to the schema without showing it.
  const system = `${instructions}\n\nReply with one JSON object of this schema:\n${JSON.stringify(schema)}`;
  const opening: Turn[] = [
    { role: 'system', content: system },
    { role: 'user', content: JSON.stringify(facts) },
  ];
  const ask = (...more: Turn[]) =>
    drafter.reply({ turns: [...opening, ...more], format: { name, schema } }, signal);

  const reply = await ask();
  if ('failure' in reply) throw failed(reply.failure);
  const { problems, usable } = await readReply(reply.text, question);
  if (usable && problems.length === 0) return usable;

  yield { stage: 'mending' } as const;
  const complaint = ['Send the whole reply again, with these problems mended:', ...problems];
  const again = await ask(
    { role: 'assistant', content: reply.text },
    { role: 'user', content: complaint.join('\n- ') },
  );
  const mended = 'text' in again ? (await readReply(again.text, question)).usable : undefined;
  const [best] = [mended, usable]
    .filter((reading) => reading !== undefined)
    .sort((a, b) => a.faults.length - b.faults.length);
  if (!best) throw failed('failure' in again ? again.failure : 'malformed');
  return best;
}

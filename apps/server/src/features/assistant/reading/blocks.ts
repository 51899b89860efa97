import { randomUUID } from 'node:crypto';
import { blockProblems, blockSchema, richTextFrom, type Block, type Language } from '@icc/domain';
import { cited, withQuotations } from './references';
import type { BlockReply } from './replies';
import { numbered, Unusable, valid } from './salvage';

async function contentOf({ kind, quran, ...reply }: BlockReply, language: Language) {
  const caption = reply.caption ? { [language]: await withQuotations(reply.caption) } : {};
  if (kind === 'quran') return { passage: await cited(quran), caption };
  const text = await withQuotations(reply.text);
  return kind === 'text' ? { text: { [language]: richTextFrom(text) } } : { text, caption };
}

export async function readBlock(reply: BlockReply, before: Block[], language: Language) {
  const { kind, keep } = reply;
  if (kind === 'keep') return numbered(before, keep, 'block');

  const block = valid(blockSchema, {
    id: randomUUID(),
    kind,
    ...(await contentOf(reply, language)),
  });
  if (blockProblems(block).length > 0) throw new Unusable('it is empty');
  return block;
}

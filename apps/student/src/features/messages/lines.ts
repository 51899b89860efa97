import type { Message } from '@icc/api';
import type { PendingWrite } from '../../offline';
import type { Tag } from './tag-line';
import { dayOf } from './use-times';

export interface Line extends Omit<Message, 'tag'> {
  tag: Tag | null;
  unsent?: PendingWrite;
  opensDay?: boolean;
}

export const lineOfUnsent = (unsent: PendingWrite<'askQuestion'>): Line => ({
  id: unsent.id,
  kind: 'question',
  body: unsent.payload.body,
  voice: null,
  tag: unsent.payload.tag ?? null,
  teacherName: null,
  sentAt: new Date(unsent.createdAt).toISOString(),
  unsent,
});

/** A thread in reading order, ending with the questions that are still on the device. */
export function linesOf(messages: Message[], unsent: PendingWrite<'askQuestion'>[]): Line[] {
  const waiting = unsent.filter(({ id }) => !messages.some((sent) => sent.id === id));
  const lines = [...[...messages].reverse(), ...waiting.map(lineOfUnsent)];
  return lines.map((line, index) => {
    const above = lines[index - 1];
    return { ...line, opensDay: !above || dayOf(above.sentAt) !== dayOf(line.sentAt) };
  });
}

import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import type { PushMessage, PushSender } from '@icc/ports';

/** Holds pushes until the app that they are for collects them. */
export function createPushFeed() {
  const waiting = new Map<string, PushMessage[]>();

  const sender: PushSender = {
    send: (messages) =>
      Promise.resolve(
        messages.map((message) => {
          waiting.set(message.token, [...(waiting.get(message.token) ?? []), message]);
          return { status: 'accepted', receiptId: randomUUID() };
        }),
      ),
    receipts: (ids) =>
      Promise.resolve(Object.fromEntries(ids.map((id) => [id, { status: 'delivered' }]))),
  };

  function collect(token: string) {
    const messages = waiting.get(token) ?? [];
    waiting.delete(token);
    return messages;
  }

  return { sender, collect };
}

export const servePushFeed = ({ collect }: ReturnType<typeof createPushFeed>) =>
  createServer(({ url = '' }, response) => {
    response.setHeader('access-control-allow-origin', '*');
    response.setHeader('cache-control', 'no-store');
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify(collect(url.slice(1))));
  });

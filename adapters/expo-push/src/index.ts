import { setTimeout as sleep } from 'node:timers/promises';
import type { PushFailure, PushMessage, PushReceipt, PushSender, PushTicket } from '@icc/ports';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import { Agent } from 'undici';

/** Expo takes 600 messages a second. */
const MS_PER_MESSAGE = 2;

function failureOf({ details }: ExpoPushErrorReceipt): PushFailure {
  const reason = details?.error ?? 'Unknown';
  if (reason === 'DeviceNotRegistered') return { status: 'invalidToken' };
  return reason === 'MessageRateExceeded' ? { status: 'busy' } : { status: 'refused', reason };
}

const toExpo = ({ token, ttlSeconds, ...content }: PushMessage): ExpoPushMessage => ({
  ...content,
  to: token,
  ttl: ttlSeconds,
  sound: 'default',
  channelId: 'default',
  // A sleeping Android phone holds back anything less.
  priority: 'high',
});

interface Options {
  /** Needed once the Expo project has "enhanced security" switched on. */
  accessToken?: string;
  timeoutMs?: number;
}

export function expoPush({ accessToken, timeoutMs = 20_000 }: Options = {}): PushSender {
  const httpAgent = new Agent({ headersTimeout: timeoutMs, bodyTimeout: timeoutMs });
  const expo = new Expo({ accessToken, httpAgent });
  let freeAt = 0;

  async function post(messages: PushMessage[]) {
    if (messages.length === 0) return [];
    const wait = Math.max(freeAt - performance.now(), 0);
    freeAt = performance.now() + wait + messages.length * MS_PER_MESSAGE;
    await sleep(wait);
    return expo.sendPushNotificationsAsync(messages.map(toExpo));
  }

  return {
    async send(messages) {
      // One malformed token could have the whole request refused.
      const addressed = messages.filter(({ token }) => Expo.isExpoPushToken(token));
      const tickets = await post(addressed);
      return messages.map((message): PushTicket => {
        const ticket = tickets[addressed.indexOf(message)];
        if (!ticket) return { status: 'invalidToken' };
        if (ticket.status === 'error') return failureOf(ticket);
        return { status: 'accepted', receiptId: ticket.id };
      });
    },

    async receipts(receiptIds) {
      const receipts = Object.entries(await expo.getPushNotificationReceiptsAsync(receiptIds));
      return Object.fromEntries(
        receipts.map(([id, receipt]): [string, PushReceipt] => [
          id,
          receipt.status === 'ok' ? { status: 'delivered' } : failureOf(receipt),
        ]),
      );
    },
  };
}

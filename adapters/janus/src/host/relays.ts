import { createHmac } from 'node:crypto';
import { LIMITS } from '@icc/domain';

export interface Turn {
  urls?: string[];
  secret: string;
}

/** A password that lasts as long as a class can, in the form of coturn's `use-auth-secret`. */
export function relaysFor(guestId: string, turn: Turn | undefined): RTCIceServer[] {
  if (!turn?.urls) return [];
  const username = `${Math.floor(Date.now() / 1000) + LIMITS.liveMinutes * 60}:${guestId}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  return [{ urls: turn.urls, username, credential }];
}

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  /** Handed to the app when the notification is tapped. */
  data: Record<string, string>;
  /** A phone that stays unreachable for longer never gets it. */
  ttlSeconds: number;
}

export type PushFailure =
  /** The app is gone from that phone, or may no longer notify. */
  | { status: 'invalidToken' }
  /** Worth sending again later. */
  | { status: 'busy' }
  /** `reason` is the provider's code, and safe to log. */
  | { status: 'refused'; reason: string };

export type PushTicket = { status: 'accepted'; receiptId: string } | PushFailure;

export type PushReceipt = { status: 'delivered' } | PushFailure;

/** Each call takes at most 100 items, and rejects when the provider took none of them. */
export interface PushSender {
  /** One ticket for each message, in order. */
  send(messages: PushMessage[]): Promise<PushTicket[]>;
  /** By id. One that isn't ready is left out. */
  receipts(receiptIds: string[]): Promise<Record<string, PushReceipt>>;
}

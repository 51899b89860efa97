import type { Drafter, FileStore, LiveRoomHost, Mailer, PushSender, Transcriber } from '@icc/ports';
import type { Bus } from './bus';
import type { Database } from './database/connect';
import type { Log } from './log';
import type { RateLimits } from './rate-limits';
import type { Secrets } from './secrets';

export interface Providers {
  /** Without it, no live class can be opened. */
  liveRooms?: LiveRoomHost;
  mailer: Mailer;
  files: FileStore;
  pushSender?: PushSender;
  /** Without them, the assistant says how to set it up, or takes no voice notes. */
  drafter?: Drafter;
  transcriber?: Transcriber;
}

/** What routes and jobs work with. */
export interface Services extends Providers {
  db: Database;
  bus: Bus;
  log: Log;
  secrets: Secrets;
  rateLimits: RateLimits;
  /** Where people reach the server and the console, with no trailing slash. */
  publicUrl: string;
  consoleUrl: string;
}

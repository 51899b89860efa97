import type { Block, Feed, FeedSource, Pointer } from '@icc/domain';
import { refusalOf } from './client/failures';
import type { RefusalCode } from './refusals';

// What passes over a live room's socket. Hands, the floor and the board are written over HTTP.

export const ROOM_PATH = '/api/room';

/** A cut network closes nothing, so the server speaks this often and silence means a drop. */
export const ROOM_BEAT_MS = 1_000;

export interface RosterEntry {
  id: string;
  displayName: string;
  isPresent: boolean;
  isRemoved: boolean;
  /** 1 for the hand that has been up longest. */
  handPlace: number | null;
  hasFloor: boolean;
  isSpeaking: boolean;
}

/** The whole room, as far as one person may know it. */
export interface RoomSnapshot {
  roomName: string;
  /** Everyone else's. */
  feeds: Feed[];
  maySend: FeedSource[];
  /** The names of the teachers who are there. */
  teachers: string[];
  handPlace: number | null;
  pointer: Pointer | null;
  /** Empty for a student. */
  roster: RosterEntry[];
}

/** Why someone is not in a room, and shouldn't keep trying. */
export type Dismissal = 'ended' | 'notOpen' | 'removed' | 'elsewhere';

export type ToRoom =
  { kind: 'enter'; ticket: string } | { kind: 'signal'; id: number; message: unknown };

export type FromRoom =
  | { kind: 'beat' }
  | { kind: 'snapshot'; snapshot: RoomSnapshot }
  /** Apart from the snapshot, since it can be a whole sura. */
  | { kind: 'board'; board: Block | null }
  | { kind: 'answer'; id: number; isRefused: boolean; message?: unknown }
  | { kind: 'dismissed'; why: Dismissal };

const DISMISSALS: Partial<Record<RefusalCode, Dismissal>> = {
  CLASS_ENDED: 'ended',
  REMOVED_FROM_CLASS: 'removed',
};

/** What a refused ticket means. Null for any other failure, which is worth another try. */
export function dismissalOf(error: unknown): Dismissal | null {
  const refused = refusalOf(error);
  return refused && (DISMISSALS[refused.code] ?? 'notOpen');
}

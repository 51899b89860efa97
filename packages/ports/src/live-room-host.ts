import type { Feed, FeedSource } from '@icc/domain';

/** The server's half of a `LiveRoomProvider`. A room's guests may be on different processes. */
export interface LiveRoomHost {
  /**
   * Seats someone whose ticket has been checked, making the room if it is missing. They may
   * receive any feed of that room, and send nothing until permitted. Every call here and on a seat
   * settles within seconds; after a rejection the device connects afresh.
   */
  admit(guest: Guest): Promise<Seat>;
  /** Succeeds if the room is gone already, or was never made. */
  closeRoom(roomName: string): Promise<void>;
}

export interface Guest {
  roomName: string;
  /** Of this connection. It says nothing of the person. */
  id: string;
  /** All that this guest is sending, each time that changes and others can receive it. */
  onFeeds: (feeds: Feed[]) => void;
  /** The seat is gone, as when the media server restarts. */
  onLost: () => void;
}

export interface Seat {
  /** Answers the device's provider. The message is untrusted, and several may be in hand at once. */
  signal(message: unknown): Promise<unknown>;
  /** Replaces what the guest may send, and cuts off whatever else they are sending. */
  permit(sources: readonly FeedSource[]): Promise<void>;
  /** Cuts off all that they send and receive. */
  leave(): Promise<void>;
}

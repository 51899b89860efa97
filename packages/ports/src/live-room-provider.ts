import type { Feed } from '@icc/domain';
import type { ComponentType } from 'react';

/**
 * Carries a live class's sound and picture to and from one device. Who is there, who may speak
 * and when to give up are the app's business.
 */
export interface LiveRoomProvider {
  /** Called for each new connection to our server, once the call before it has left. */
  join(roomName: string, room: RoomLink): Call;
}

/** What only the person at the device can mend. */
export type Trouble = 'microphoneRefused' | 'soundBlocked' | 'weakNetwork';

export interface RoomLink {
  /** Takes JSON to this connection's `Seat`, unread, and brings back its answer or its failure. */
  signal: (message: unknown) => Promise<unknown>;
  /** True while media has stalled and the provider is making it again; false once it flows. */
  onReconnecting: (isReconnecting: boolean) => void;
  /** The call is past repair. The app connects afresh, and so learns whether the class is over. */
  onEnded: () => void;
  onTrouble: (trouble: Trouble | null) => void;
}

/** All that should be flowing now. The provider starts what is missing and stops the rest. */
export interface MediaPlan {
  /** Everyone else's feeds. The provider plays their sound, whether or not a view is showing. */
  feeds: Feed[];
  /** Receive no video at all. */
  isAudioOnly: boolean;
  /** Open the device's microphone, and send it as `voice`. */
  isSpeaking: boolean;
  /** The console's own captures, which it stops itself. Other tracks come as another stream. */
  camera: MediaStream | null;
  screen: MediaStream | null;
}

export interface FeedViewProps {
  feed: Feed;
  fit: 'contain' | 'cover';
}

export interface Call {
  /** Called straight after joining, and whenever the plan may have changed. */
  update: (plan: MediaPlan) => void;
  /** Fills its parent with a feed's picture, and makes no sound. */
  View: ComponentType<FeedViewProps>;
  /** Called within a tap: plays sound that was blocked, or asks for the microphone again. */
  retry: () => void;
  leave: () => void;
}

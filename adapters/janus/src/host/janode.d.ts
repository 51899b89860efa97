// janode ships no types. These cover what we call.

declare module 'janode' {
  import type { EventEmitter } from 'node:events';

  export interface Handle extends EventEmitter {
    detach(): Promise<void>;
  }

  export interface Plugin<H extends Handle> {
    Handle: new () => H;
  }

  export interface Session extends EventEmitter {
    attach<H extends Handle>(plugin: Plugin<H>): Promise<H>;
    destroy(): Promise<void>;
  }

  export interface Connection extends EventEmitter {
    create(): Promise<Session>;
    close(): Promise<void>;
  }

  const Janode: {
    connect(config: {
      address: { url: string; apisecret: string };
      max_retries: number;
    }): Promise<Connection>;
    Logger: { setLevel(level: 'none'): void };
    EVENT: Record<'SESSION_DESTROYED' | 'HANDLE_WEBRTCUP' | 'HANDLE_HANGUP', string>;
  };
  export default Janode;
}

declare module 'janode/plugins/videoroom' {
  import type { Handle, Plugin } from 'janode';

  interface Jsep {
    type: 'offer' | 'answer';
    sdp: string;
    rid_order?: 'lmh' | 'hml';
  }

  export interface VideoRoomHandle extends Handle {
    create(room: {
      room: string;
      admin_key: string;
      is_private: boolean;
      max_publishers: number;
      audiocodec: string;
      videocodec: string;
    }): Promise<unknown>;
    exists(room: { room: string }): Promise<{ exists: boolean }>;
    destroy(room: { room: string }): Promise<unknown>;
    joinConfigurePublisher(publisher: {
      room: string;
      feed: string;
      jsep: Jsep;
    }): Promise<{ jsep: Jsep }>;
    joinSubscriber(subscriber: {
      room: string;
      streams: { feed: string }[];
      autoupdate: boolean;
    }): Promise<{ jsep: Jsep; streams: { type: string; mid: string }[] }>;
    configure(change: {
      streams: { mid: string; send: boolean; substream: number }[];
    }): Promise<unknown>;
    start(answer: { jsep: Jsep }): Promise<unknown>;
  }

  const VideoRoom: Plugin<VideoRoomHandle>;
  export default VideoRoom;
}

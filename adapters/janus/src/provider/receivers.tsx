import type { FeedViewProps, MediaPlan } from '@icc/ports';
import { createStore, useStore } from 'zustand';
import type { Picture } from '../signals';
import { StreamView } from './device';
import type { Exchange } from './exchange';
import { createReceiver, type Receiver } from './receiver';
import type { Reception } from './reception';

function pictureFor({ feeds, isAudioOnly }: MediaPlan, { level }: Reception): Picture {
  if (isAudioOnly) return 'none';
  // Beside a shared screen, the camera is only an inset.
  return level === 'good' && !feeds.some(({ source }) => source === 'screen') ? 'full' : 'small';
}

export function createReceivers(exchange: Exchange, onSoundChange: () => void) {
  const receivers = new Map<string, Receiver>();
  const streams = createStore<Record<string, MediaStream | undefined>>(() => ({}));

  function open(id: string) {
    const onStream = (stream: MediaStream) => streams.setState({ [id]: stream });
    const receiver = createReceiver(exchange, id, { onStream, onSoundChange });
    receivers.set(id, receiver);
    return receiver;
  }

  function closeAllBut(ids: string[]) {
    for (const [id, receiver] of receivers) {
      if (ids.includes(id)) continue;
      receivers.delete(id);
      streams.setState({ [id]: undefined });
      receiver.close();
    }
  }

  function View({ feed, fit }: FeedViewProps) {
    const stream = useStore(streams, (all) => all[feed.id]);
    return stream && <StreamView stream={stream} fit={fit} />;
  }

  return {
    View,
    receive(plan: MediaPlan, reception: Reception) {
      const feeds = plan.feeds.filter(({ source }) => !(plan.isAudioOnly && source === 'screen'));
      closeAllBut(feeds.map(({ id }) => id));
      for (const { id } of feeds)
        (receivers.get(id) ?? open(id)).choose(pictureFor(plan, reception));
    },
    isSoundBlocked: () => [...receivers.values()].some(({ speaker }) => speaker.isBlocked()),
    playSound: () => receivers.forEach(({ speaker }) => speaker.retry()),
    close: () => closeAllBut([]),
  };
}

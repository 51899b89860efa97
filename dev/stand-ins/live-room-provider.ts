import type { Call, FeedViewProps, LiveRoomProvider, MediaPlan } from '@icc/ports';
import { createElement, type ComponentType } from 'react';

/** One drop that heals by itself, and one that outlasts the app's patience. */
export const DROP_SECONDS = [5, 70];

export interface PlaceholderProps extends FeedViewProps {
  onDrop: (seconds: number) => void;
}

const offerIn = ({ camera, screen, isSpeaking }: MediaPlan) =>
  [
    camera && { source: 'camera', hasVideo: camera.getVideoTracks().length > 0 },
    screen && { source: 'screen', hasVideo: true },
    isSpeaking && { source: 'voice', hasVideo: false },
  ].filter(Boolean);

/** Tells the host what it would send, and draws a placeholder for what it would receive. */
export const liveRoomProvider = (
  Placeholder: ComponentType<PlaceholderProps>,
): LiveRoomProvider => ({
  join(_roomName, room): Call {
    let offered = '[]';
    let recovery: ReturnType<typeof setTimeout> | undefined;

    function onDrop(seconds: number) {
      clearTimeout(recovery);
      room.onReconnecting(true);
      recovery = setTimeout(() => room.onReconnecting(false), seconds * 1000);
    }

    return {
      update(plan) {
        const offer = offerIn(plan);
        if (JSON.stringify(offer) === offered) return;
        offered = JSON.stringify(offer);
        room.signal(offer).catch(room.onEnded);
      },
      View: (props) => createElement(Placeholder, { ...props, onDrop }),
      retry: () => room.onTrouble(null),
      leave: () => clearTimeout(recovery),
    };
  },
});

import { createRoom } from '@icc/live';
import type { LiveRoomProvider } from '@icc/ports';
import NetInfo from '@react-native-community/netinfo';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { leaveModeToCall } from '../../../device/audio/audio-mode';
import { useStudent } from '../../../offline';

/** Stays in the room for as long as the screen is mounted. */
export function useRoom(provider: LiveRoomProvider, sessionId: string) {
  const { id: studentId, client } = useStudent();
  const [room] = useState(() =>
    createRoom(provider, {
      serverUrl: client.serverUrl,
      fetchTicket: (signal) => client.api.live.studentTicket({ studentId, sessionId }, { signal }),
    }),
  );

  useEffect(() => leaveModeToCall(), []);

  useEffect(() => {
    room.join();
    const foreground = AppState.addEventListener('change', room.nudge);
    const stopWatching = NetInfo.addEventListener(room.nudge);
    return () => {
      foreground.remove();
      stopWatching();
      room.leave();
    };
  }, [room]);

  return room;
}

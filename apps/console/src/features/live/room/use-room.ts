import { createRoom } from '@icc/live';
import type { LiveRoomProvider } from '@icc/ports';
import { useWindowEvent } from '@mantine/hooks';
import { useEffect, useState } from 'react';
import { useClient } from '../../../platform';

/** Stays in the room, sending these streams, for as long as the component is mounted. */
export function useRoom(
  provider: LiveRoomProvider,
  sessionId: string,
  camera: MediaStream | null,
  screen: MediaStream | null,
) {
  const { serverUrl, api } = useClient();
  const [room] = useState(() =>
    createRoom(provider, {
      serverUrl,
      fetchTicket: (signal) => api.live.teacherTicket({ sessionId }, { signal }),
    }),
  );

  useEffect(() => room.choose({ camera, screen }), [room, camera, screen]);
  useEffect(() => {
    room.join();
    return room.leave;
  }, [room]);
  useWindowEvent('online', room.nudge);

  return room;
}

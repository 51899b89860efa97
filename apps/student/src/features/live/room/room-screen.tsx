import { isInRoom } from '@icc/live';
import type { LiveRoomProvider } from '@icc/ports';
import { useStore } from 'zustand';
import { useJoinedClass } from '../../classes/use-joined-class';
import { Outside } from './outside';
import { RoomView } from './room-view';
import { useRoom } from './use-room';

interface RoomScreenProps {
  classId: string;
  sessionId: string;
  provider: LiveRoomProvider;
}

export function RoomScreen({ classId, sessionId, provider }: RoomScreenProps) {
  const room = useRoom(provider, sessionId);
  const phase = useStore(room.store, (state) => state.phase);
  const joined = useJoinedClass(classId);

  if (!isInRoom(phase)) return <Outside why={phase} onRejoin={room.join} />;
  return <RoomView room={room} joined={joined} sessionId={sessionId} />;
}

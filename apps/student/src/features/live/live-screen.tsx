import { UnreachableError } from '@icc/api';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useSettings } from '../../settings';
import { goBack, Header, PendingState, Screen } from '../../ui';

/** The room's code and its provider's are fetched when first needed, to keep the first load small. */
export function LiveScreen() {
  const { classId, sessionId } = useLocalSearchParams<{ classId: string; sessionId: string }>();
  const { loadLiveRooms } = useSettings();
  const isInView = useIsFocused();
  const code = useQuery({
    queryKey: ['room-code'],
    staleTime: 'static',
    queryFn: () =>
      Promise.all([import('./room/room-screen'), loadLiveRooms()]).catch((cause: unknown) => {
        throw new UnreachableError({ cause });
      }),
  });

  if (!code.data) {
    return (
      <Screen header={<Header onClose={() => goBack('/')} />}>
        <PendingState read={code} />
      </Screen>
    );
  }

  const [{ RoomScreen }, provider] = code.data;
  // A screen stays mounted under the next one, where nobody would see that its microphone is open.
  return isInView && <RoomScreen key={sessionId} {...{ classId, sessionId, provider }} />;
}

import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useCachedQuery, useStudent } from '../../offline';
import { homeRead } from '../classes/membership';

/** It comes with Home, so the tab's count costs no request of its own. */
export function useUnreadMessages(): number {
  const classes = useCachedQuery(homeRead(useStudent())).data?.classes ?? [];
  return classes.reduce((sum, { unreadMessages }) => sum + unreadMessages, 0);
}

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Tells the server how far the student has read, whenever they are looking and it can be told. */
export function useMarkRead(classId: string, messageId: string | undefined, isOffline: boolean) {
  const { id: studentId, client } = useStudent();
  const isAway = useSyncExternalStore(onAppState, () => AppState.currentState === 'background');
  const isReading = useIsFocused() && !isAway && !isOffline;

  useEffect(() => {
    if (!isReading || !messageId) return;
    client.api.messages.readThread({ studentId, classId, messageId }).catch(() => undefined);
  }, [client, studentId, classId, messageId, isReading]);
}

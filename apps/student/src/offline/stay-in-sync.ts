import { API_PATH, type Client } from '@icc/api';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Student } from './student';

function onNetworkReturn(serverUrl: string, listener: () => void) {
  // Left alone, netinfo would test its connection against Google.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}${API_PATH}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: ({ ok }) => Promise.resolve(ok),
  });

  let wasOnline = true;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline && !wasOnline) listener();
    wasOnline = isOnline;
  });
}

/** Sends and refetches whenever there is reason to, until the returned function is called. */
export function stayInSync(client: Client, students: Student[], refreshAccount: () => void) {
  const refetch = () => students.forEach(({ cache }) => void cache.refresh());

  function catchUp() {
    students.forEach(({ outbox }) => void outbox.wake());
    refetch();
    refreshAccount();
  }

  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') catchUp();
  });
  const stopWatching = onNetworkReturn(client.serverUrl, catchUp);
  const stopListening = client.listen({
    onConnect(isReconnection) {
      // On a first connection the screen has only just fetched, unless the app started offline.
      if (isReconnection || students.some(({ cache }) => cache.hasFailures())) catchUp();
    },
    onChange: ({ topic }) => (topic === 'profile' ? refreshAccount() : refetch()),
  });

  return () => {
    foreground.remove();
    stopWatching();
    stopListening();
  };
}

import { API_PATH } from '@icc/api';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/**
 * Left alone, netinfo would test its connection against Google. This is for the app's start,
 * since it silences every listener that netinfo already has.
 */
export function testConnectionAgainst(serverUrl: string) {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}${API_PATH}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: ({ ok }) => Promise.resolve(ok),
  });
}

/** Hears of the network's return, and the app's, until the returned function is called. */
export function onChanceToSync(listener: () => void): () => void {
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });

  let wasOnline = true;
  const stopWatching = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline && !wasOnline) listener();
    wasOnline = isOnline;
  });

  return () => {
    foreground.remove();
    stopWatching();
  };
}

import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { openAs } from '../family/destination';

/** Where a join card leads. The student still presses Join, since a link can come from anyone. */
export function JoinLink() {
  const { code } = useLocalSearchParams<{ code: string }>();
  useEffect(() => openAs(null, { pathname: '/join', params: { code } }), [code]);
  return <Redirect href="/" />;
}

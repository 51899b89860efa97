import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

const DOUBLE_TAP_MS = 500;

/** Continue appears where Check was, so the second half of a double tap would skip the feedback. */
export function useDoubleTapGuard() {
  const [isRaised, setRaised] = useState(false);
  useEffect(() => {
    if (!isRaised) return;
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isRaised]);

  return { raise: () => setRaised(true), style: isRaised && styles.deaf };
}

const styles = StyleSheet.create({ deaf: { pointerEvents: 'none' } });

import { useEffect, useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui';

const DOUBLE_TAP_MS = 500;

type GuardedButtonProps = ComponentProps<typeof Button> & { isGuarded?: boolean };

/** Continue appears where Check was, so the second half of a double tap would skip the feedback. */
export function GuardedButton({ isGuarded, ...button }: GuardedButtonProps) {
  const [hasWaited, setWaited] = useState(false);
  useEffect(() => {
    if (!isGuarded) return;
    const timer = setTimeout(() => setWaited(true), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      setWaited(false);
    };
  }, [isGuarded]);

  return <Button {...button} style={isGuarded && !hasWaited && styles.deaf} />;
}

const styles = StyleSheet.create({ deaf: { pointerEvents: 'none' } });

import { Text } from '@mantine/core';

function minutesAndSeconds(ms: number) {
  const seconds = Math.round(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export const clockText = (...times: number[]) => times.map(minutesAndSeconds).join(' / ');

/** One time, or a position and a length, in milliseconds. */
export function Clock({ times }: { times: number[] }) {
  return (
    <Text size="sm" c="dimmed" dir="ltr" flex="none" style={{ fontVariantNumeric: 'tabular-nums' }}>
      {clockText(...times)}
    </Text>
  );
}

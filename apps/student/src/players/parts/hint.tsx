import { Text } from '../../ui';

/** A quiet line on how to answer. It goes below the answer, which then stays put when it leaves. */
export function Hint({ text }: { text: string }) {
  return (
    <Text variant="caption" tone="muted" align="center">
      {text}
    </Text>
  );
}

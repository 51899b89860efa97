import type { TraceCheck } from '@icc/domain';
import { Circle, G } from 'react-native-svg';
import { useTheme } from '../../ui';
import { Ink } from './ink';

/** Dashes along the lines that are still to be drawn and, once they are, rings on the dots. */
export function MissingParts({ check: { missingStrokes, missingDots } }: { check: TraceCheck }) {
  const { text } = useTheme().colours.secondary;
  if (missingStrokes.length > 0) {
    return <Ink strokes={missingStrokes} stroke={text} strokeWidth={2} strokeDasharray={[3, 5]} />;
  }
  return (
    <G fill="none" stroke={text} strokeWidth={2}>
      {missingDots.map(([x, y]) => (
        <Circle key={`${x} ${y}`} cx={x} cy={y} r={15} />
      ))}
    </G>
  );
}

import { pointsOf, type Stroke } from '@icc/domain';
import { Path, type PathProps } from 'react-native-svg';

const INK_WIDTH = 12;

/** Curves through the midpoints of a stroke. The tiny first step makes a tap show as a dot. */
function pathOf(stroke: Stroke): string {
  const points = pointsOf(stroke);
  return points
    .map(({ x, y }, index) => {
      if (index === 0) return `M${x} ${y}h0.1`;
      const next = points[index + 1];
      return next ? `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}` : `L${x} ${y}`;
    })
    .join('');
}

export function Ink({ strokes, ...path }: PathProps & { strokes: readonly Stroke[] }) {
  return (
    <Path
      d={strokes.map(pathOf).join('')}
      fill="none"
      strokeWidth={INK_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...path}
    />
  );
}

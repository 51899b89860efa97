import { pointsOf, resample, type Stroke } from '@icc/domain';
import { useEffect, useMemo, useState } from 'react';
import { Circle } from 'react-native-svg';
import { useTheme } from '../../ui';
import { Ink } from './ink';

const FRAME_MS = 25;
const STEP = 3;
const REST_FRAMES = 20;

/** The pen's place in each frame. It rests at the end of a stroke, so that a lift can be seen. */
const framesOf = (model: readonly Stroke[]) =>
  model.flatMap((stroke, index) => {
    const points = pointsOf(stroke);
    const rest = Array.from({ length: REST_FRAMES }, () => points.slice(-1)).flat();
    return [...resample(points, STEP), ...rest].map((point) => ({ ...point, index }));
  });

interface ModelReplayProps {
  model: readonly Stroke[];
  onEnd: () => void;
}

/** Writes the teacher's trace out, in the teacher's order, at a pace that a child can follow. */
export function ModelReplay({ model, onEnd }: ModelReplayProps) {
  const { secondary, surface } = useTheme().colours;
  const frames = useMemo(() => framesOf(model), [model]);
  const [count, setCount] = useState(1);
  const isOver = count > frames.length + REST_FRAMES;

  useEffect(() => {
    const timer = setInterval(() => setCount((shown) => shown + 1), FRAME_MS);
    return () => clearInterval(timer);
  }, []);
  useEffect(() => {
    if (isOver) onEnd();
  }, [isOver, onEnd]);

  const drawn = frames.slice(0, count);
  const pen = drawn.at(-1);
  const strokes = model.map((_, stroke) =>
    drawn.flatMap(({ x, y, index }) => (index === stroke ? [x, y] : [])),
  );
  return (
    <>
      <Ink testID="model" strokes={strokes} stroke={secondary.border} />
      {pen && (
        <Circle
          cx={pen.x}
          cy={pen.y}
          r={9}
          fill={surface}
          stroke={secondary.border}
          strokeWidth={5}
        />
      )}
    </>
  );
}

import { ALPHABET, LETTER_FORMS, pointsOf, TRACE_TOLERANCE } from '@icc/domain';
import { letterShape } from '@icc/domain/letter-shape';
import { letterWindow } from './letter-window';

test('every form of every letter is shown whole, with room to stray and nothing off the canvas', () => {
  for (const shape of ALPHABET.flatMap((letter) =>
    LETTER_FORMS.map((form) => letterShape(letter, form)),
  )) {
    const { left, top, side } = letterWindow(shape);
    const offsets = [...shape.strokes, ...shape.dots]
      .flatMap(pointsOf)
      .flatMap(({ x, y }) => [x - left, y - top]);
    expect(Math.min(...offsets)).toBeGreaterThan(TRACE_TOLERANCE);
    expect(Math.max(...offsets)).toBeLessThan(side - TRACE_TOLERANCE);
    expect(Math.min(left, top)).toBeGreaterThanOrEqual(0);
    expect(Math.max(left, top) + side).toBeLessThanOrEqual(320);
  }
});

import fc from 'fast-check';
import { compactStroke, isStroke } from './stroke';

test('any path of a finger, however long or far off the canvas, can be stored', () => {
  const coordinate = fc.double({ min: -200, max: 600, noNaN: true });
  const path = fc.array(fc.tuple(coordinate, coordinate), {
    minLength: 1,
    maxLength: 2000,
    size: 'max',
  });
  fc.assert(
    fc.property(path, (points) => {
      expect(isStroke(compactStroke(points.flat()))).toBe(true);
    }),
    { numRuns: 20 },
  );
});

test('a stored stroke keeps its ends and loses its dawdling', () => {
  expect(compactStroke([10.2, 10.4, 10.6, 10.1, 50, 10, 400, -3])).toEqual([
    10, 10, 50, 10, 320, 0,
  ]);
});

import { fractionOf } from '../../test/marks';
import { samples } from '../../test/samples';
import { LIMITS, parseAnswer } from '..';

const { exercise, right, wrong } = samples.tracing;

test('a letter without its dot earns nothing', () => {
  expect(fractionOf('tracing', exercise, { strokes: right.strokes.slice(0, -1) })).toBe('0/1');
});

test("the teacher's model does not change what passes", () => {
  const content = { question: { ...exercise.question, model: wrong.strokes }, key: {} };
  expect(fractionOf('tracing', content, right)).toBe('1/1');
  expect(fractionOf('tracing', content, wrong)).toBe('0/1');
});

test.each([
  ['half a point', [1, 2, 3]],
  ['no point', []],
  ['text', ['1', '2']],
  ['a point off the canvas', [1e300, 0]],
  ['too many points', Array(LIMITS.pointsPerStroke * 2 + 2).fill(1)],
])('a stroke with %s is refused', (_fault, stroke) => {
  expect(parseAnswer('tracing', { strokes: [stroke] }).violation).toEqual({
    path: 'strokes[0]',
    rule: 'stroke',
  });
});

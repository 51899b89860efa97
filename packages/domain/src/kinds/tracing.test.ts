import { fractionOf } from '../../test/marks';
import { samples } from '../../test/samples';
import { GLYPHS } from '../../test/simulated-traces';
import { kinds, LIMITS, parse, parseAnswer } from '..';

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

const isTaken = (shape) => parse(kinds.tracing.question, { ...exercise.question, shape }).ok;

test("every letter's own shape is taken", () => {
  expect(GLYPHS.filter(({ shape }) => isTaken(shape))).toHaveLength(100);
});

test.each([
  ['four dots', { dots: Array(4).fill([9, 9]) }],
  ['a dot of two points', { dots: [[9, 9, 9, 9]] }],
  ['seven lines', { strokes: Array(7).fill([9, 9, 50, 50]) }],
  ['a line of 51 points', { strokes: [Array(102).fill(9)] }],
  ['a line that zigzags over the canvas', { strokes: [[0, 0, 320, 320, 0, 0]] }],
])('a shape with %s, which could make marking slow, is refused', (_fault, change) => {
  expect(isTaken({ ...exercise.question.shape, ...change })).toBe(false);
});

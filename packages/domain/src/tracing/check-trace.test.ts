import { GLYPHS, HANDS, passRate } from '../../test/simulated-traces';
import { checkTrace, passesTrace } from '.';
import { letterShape } from './letter-shape';

const BA = letterShape('ب', 'isolated');
const TA = letterShape('ت', 'isolated');
const faultOf = (shape, strokes) => checkTrace(shape, strokes).fault;

test('each of the 100 forms passes its own centre lines and dots', () => {
  const passed = GLYPHS.filter(({ shape }) =>
    passesTrace(shape, [...shape.dots, ...shape.strokes]),
  );
  expect(passed).toHaveLength(100);
});

test('a letter that never joins onward is traced in the form that it really takes', () => {
  expect(letterShape('د', 'medial')).toEqual(letterShape('د', 'final'));
  expect(letterShape('د', 'initial')).toEqual(letterShape('د', 'isolated'));
});

test('nothing passes for a letter that has no shape', () => {
  expect(passesTrace(letterShape('x', 'isolated'), [])).toBe(false);
});

describe('simulated fingers', () => {
  test('at least 98% of honest traces that wobble by 6 pass', () => {
    expect(passRate(HANDS.honest(6), 5)).toBeGreaterThanOrEqual(0.98);
  });

  test('at most 3% of wrong letters pass', () => {
    expect(passRate(HANDS.wrongLetter, 5)).toBeLessThanOrEqual(0.03);
  });

  test.each(['tap', 'scribble', 'dotless'])('no %s trace passes', (hand) => {
    expect(passRate(HANDS[hand], 2)).toBe(0);
  });
});

describe('what the student is told', () => {
  test('half a stroke leaves that stroke missing', () => {
    const check = checkTrace(letterShape('ا', 'isolated'), [[160, 90, 160, 150]]);
    expect(check.fault).toBe('strokeMissing');
    expect(check.missingStrokes).toEqual(letterShape('ا', 'isolated').strokes);
  });

  test.each([0, 1])('with dot %i of ت tapped loosely, the other is the one missing', (tapped) => {
    const [dot, other] = [TA.dots[tapped], TA.dots[1 - tapped]];
    const tap = [dot[0] + (other[0] - dot[0]) / 4, dot[1]];
    expect(checkTrace(TA, [...TA.strokes, tap])).toEqual({
      fault: 'dotsMissing',
      missingStrokes: [],
      missingDots: [other],
    });
  });

  test('a second dot under ب, or one above it, is extra', () => {
    expect(faultOf(BA, [...BA.strokes, ...BA.dots, ...BA.dots])).toBe('extraDots');
    expect(faultOf(BA, [...BA.strokes, [155, 100]])).toBe('extraDots');
  });

  test('a line elsewhere is off the line', () => {
    expect(faultOf(BA, [[20, 300, 300, 300]])).toBe('offLine');
  });

  test('going over a letter twice passes, and three times is too much ink', () => {
    const twice = [...BA.strokes, ...BA.strokes, ...BA.dots];
    expect(faultOf(BA, twice)).toBeNull();
    expect(faultOf(BA, [...twice, ...BA.strokes])).toBe('tooMuchInk');
  });
});

test('ب drawn for ت fails, and so does ت drawn for ب', () => {
  expect(passesTrace(TA, [...BA.strokes, ...BA.dots])).toBe(false);
  expect(passesTrace(BA, [...BA.strokes, ...TA.dots])).toBe(false);
});

test('a small mark serves as a dot', () => {
  const [[x, y]] = BA.dots;
  expect(passesTrace(BA, [...BA.strokes, [x, y, x + 6, y + 6, x, y + 10]])).toBe(true);
});

test('resting a finger on the letter does not make up for a stray line', () => {
  const resting = Array.from({ length: 400 }, () => BA.strokes[0].slice(-2)).flat();
  expect(faultOf(BA, [[...BA.strokes[0], ...resting, 10, 10], ...BA.dots])).toBe('offLine');
});

import { ALPHABET, compactStroke, formsOf, passesTrace } from '../src';
import { letterShape } from '../src/tracing/letter-shape';
import { pointsOf, resample } from '../src/tracing/geometry';
import { seededRandom } from './seeded-random';

export const GLYPHS = ALPHABET.flatMap((letter) =>
  formsOf(letter).map((form) => ({ letter, form, shape: letterShape(letter, form) })),
);

const gaussian = (random) =>
  Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());

/** A finger drifts rather than jumps. `wobble` is its standard deviation along each axis. */
function wobbled(stroke, wobble, random) {
  const drift = (last) => 0.8 * last + 0.6 * wobble * gaussian(random);
  let [dx, dy] = [wobble * gaussian(random), wobble * gaussian(random)];
  const points = resample(pointsOf(stroke), 4).flatMap(({ x, y }) => {
    [dx, dy] = [drift(dx), drift(dy)];
    return [x + dx, y + dy];
  });
  return compactStroke(points);
}

const traced = (strokes, wobble, random) =>
  strokes.map((stroke) => wobbled(stroke, wobble, random));

function scribbleOver({ strokes }, random) {
  const points = strokes.flatMap(pointsOf);
  const within = (values) =>
    Math.min(...values) - 20 + random() * (Math.max(...values) - Math.min(...values) + 40);
  const turn = () => [within(points.map(({ x }) => x)), within(points.map(({ y }) => y))];
  return compactStroke(Array.from({ length: 20 }, turn).flat());
}

export const HANDS = {
  honest:
    (wobble) =>
    ({ shape }, random) =>
      traced([...shape.strokes, ...shape.dots], wobble, random),
  wrongLetter({ letter, form }, random) {
    const others = GLYPHS.filter((other) => other.form === form && other.letter !== letter);
    return HANDS.honest(6)(others[Math.floor(random() * others.length)], random);
  },
  tap: ({ shape }) => [shape.strokes[0].slice(0, 2), ...shape.dots],
  scribble: ({ shape }, random) => [scribbleOver(shape, random), ...shape.dots],
  dotless: ({ shape }, random) => (shape.dots.length > 0 ? traced(shape.strokes, 6, random) : []),
};

/** The share of one hand's traces that pass, over every form of every letter. */
export function passRate(hand, rounds) {
  const random = seededRandom(1448);
  const trials = Array.from({ length: rounds }, () => GLYPHS).flat();
  return (
    trials.filter((glyph) => passesTrace(glyph.shape, hand(glyph, random))).length / trials.length
  );
}

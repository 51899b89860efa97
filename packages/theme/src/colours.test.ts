import fc from 'fast-check';
import { contrast, deriveTones } from './colours';
import { NEUTRALS, STATUS_COLOURS } from './tokens';

const anyColour = fc
  .noBias(fc.nat(0xffffff))
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);
const HARD_COLOURS = [
  '#000000',
  '#ffffff',
  '#777777',
  '#ffff00',
  '#0000ff',
  ...Object.values(STATUS_COLOURS),
];

const leastContrast = (ink, grounds) => Math.min(...grounds.map((ground) => contrast(ink, ground)));

describe.each(['light', 'dark'])('in the %s scheme', (scheme) => {
  const { background, surface, sunken, text, mutedText, outline } = NEUTRALS[scheme];
  const surfaces = [background, surface, sunken];

  test('every tone of any colour meets its contrast, and the fill is the colour itself', () => {
    fc.assert(
      fc.property(anyColour, (colour) => {
        const tones = deriveTones(colour, scheme);
        expect(tones.fill).toBe(colour);
        expect(contrast(tones.onFill, colour)).toBeGreaterThanOrEqual(4.5);
        expect(leastContrast(tones.text, [tones.tint, ...surfaces])).toBeGreaterThanOrEqual(4.5);
        expect(leastContrast(tones.border, [tones.tint, ...surfaces])).toBeGreaterThanOrEqual(3);
        expect(leastContrast(tones.tint, [text, mutedText])).toBeGreaterThanOrEqual(4.5);
      }),
      { numRuns: 500, examples: HARD_COLOURS.map((colour) => [colour]) },
    );
  });

  test('neutral text and outlines stand out on every surface', () => {
    expect(leastContrast(text, surfaces)).toBeGreaterThanOrEqual(7);
    expect(leastContrast(mutedText, surfaces)).toBeGreaterThanOrEqual(4.5);
    expect(leastContrast(outline, surfaces)).toBeGreaterThanOrEqual(3);
  });
});

test('a colour that is already readable is its own text tone', () => {
  expect(deriveTones('#33465c', 'light').text).toBe('#33465c');
});

test('text that is no colour is refused', () => {
  expect(() => deriveTones('#12', 'light')).toThrow(RangeError);
});

import {
  clampChroma,
  formatHex,
  modeLrgb,
  modeOklch,
  modeRgb,
  useMode as registerMode,
  wcagContrast,
} from 'culori/fn';
import { NEUTRALS, type Scheme } from './tokens';

registerMode(modeRgb);
registerMode(modeLrgb);
const toOklch = registerMode(modeOklch);

/** The five uses of one colour. */
export interface Tones {
  /** The colour exactly as it was chosen. */
  fill: string;
  onFill: string;
  tint: string;
  /** Readable on the tint and on every neutral surface. */
  text: string;
  /** At 3:1 against those, so it also serves for bars, rings and icons. */
  border: string;
}

export const contrast = (a: string, b: string): number => wcagContrast(a, b);

export function deriveTones(fill: string, scheme: Scheme): Tones {
  const colour = toOklch(fill);
  if (!colour) throw new RangeError(`Not a colour: ${fill}`);

  const isLight = scheme === 'light';
  const at = (l: number, c = colour.c) => formatHex(clampChroma({ ...colour, l, c }, 'oklch'));
  const tint = isLight ? at(0.955, colour.c * 0.2) : at(0.29, colour.c * 0.3);
  const { background, surface, sunken } = NEUTRALS[scheme];

  const nearestWith = (ratio: number) => {
    const passes = (candidate: string) =>
      [tint, background, surface, sunken].every((ground) => contrast(candidate, ground) >= ratio);
    let lightness = colour.l;
    while (!passes(at(lightness))) lightness += isLight ? -0.01 : 0.01;
    return at(lightness);
  };

  return {
    fill,
    onFill: contrast(fill, '#ffffff') >= contrast(fill, '#000000') ? '#ffffff' : '#000000',
    tint,
    // Thin strokes on a dark ground look dim at the bare minimum.
    text: nearestWith(isLight ? 4.5 : 6),
    border: nearestWith(3),
  };
}

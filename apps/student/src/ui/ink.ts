import { contrast, type Theme, type ToneName, type Tones } from '@icc/theme';

/** A colour in which text or an icon is readable. `onCover` is for the primary fill. */
export type Ink = 'text' | 'muted' | 'onCover' | ToneName;

export function inkColour({ colours }: Theme, ink: Ink): string {
  if (ink === 'text') return colours.text;
  if (ink === 'muted') return colours.mutedText;
  if (ink === 'onCover') return colours.primary.onFill;
  return colours[ink].text;
}

export type Tone = ToneName | 'muted';

export function tonesOf({ colours }: Theme, tone: Tone): Tones {
  if (tone !== 'muted') return colours[tone];
  const { mutedText, surface, sunken, outline } = colours;
  return { fill: mutedText, onFill: surface, tint: sunken, text: mutedText, border: outline };
}

/** A fill that would melt into the page, such as navy in the dark, gets a visible edge. */
export const edgeOf = ({ colours }: Theme, { fill, border }: Tones): string =>
  contrast(fill, colours.background) < 2 ? border : fill;

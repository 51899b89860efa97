import { FONTS, type Theme, type Tones } from '@icc/theme';
import { camelToKebabCase } from '@mantine/core';
import { fontFamily } from './fonts';

const named = (prefix: string, values: Record<string, string>): [string, string][] =>
  Object.entries(values).map(([name, value]) => [`--${prefix}-${camelToKebabCase(name)}`, value]);

/** Mantine draws rings, ticks and bars in `filled`, so that takes the tone which is always seen. */
const inMantineTerms = ({ tint, text, border }: Tones) => ({
  text,
  filled: border,
  filledHover: text,
  light: tint,
  lightHover: tint,
  lightColor: text,
  outline: text,
  outlineHover: tint,
});

/** The theme's tokens as `--icc-*`, and Mantine's own variables pointed at the same values. */
export function cssVariables({ colours, fonts }: Theme): Record<string, string> {
  const { primary, secondary, right, wrong, awaiting, ...neutrals } = colours;
  const { surface, sunken, line, outline, text, mutedText } = neutrals;
  const gray = { fill: mutedText, onFill: surface, tint: sunken, text: mutedText, border: outline };
  const tones = Object.entries({ primary, secondary, right, wrong, awaiting, gray });

  return Object.fromEntries([
    ...named('icc', { ...neutrals, arabicLeading: String(FONTS[fonts.arabic].vowelledLineHeight) }),
    ...Object.entries(fonts).flatMap(([use, id]) => named('icc-font', { [use]: fontFamily(id) })),
    ...tones.flatMap(([name, tone]) => named(`icc-${name}`, { ...tone })),
    ...tones.flatMap(([name, tone]) => named(`mantine-color-${name}`, inMantineTerms(tone))),
    ...named('mantine-primary-color', { contrast: surface }),
    ...named('mantine-color', {
      body: surface,
      text,
      bright: text,
      dimmed: mutedText,
      placeholder: mutedText,
      anchor: primary.text,
      error: wrong.text,
      default: surface,
      defaultHover: sunken,
      defaultColor: text,
      defaultBorder: line,
      disabled: sunken,
      disabledColor: outline,
    }),
  ]);
}

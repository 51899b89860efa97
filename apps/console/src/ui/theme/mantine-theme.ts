import { NEUTRALS, RADIUS, SPACE } from '@icc/theme';
import {
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  rem,
  type VariantColorsResolver,
} from '@mantine/core';

const TONES = ['primary', 'secondary', 'right', 'wrong', 'awaiting'];
const { light, dark } = NEUTRALS;

/** A filled control is the institute's colour exactly, with an edge that shows on any ground. */
const variantColorResolver: VariantColorsResolver = (input) => {
  const { variant, color = 'primary' } = input;
  if (variant !== 'filled' || !TONES.includes(color)) return defaultVariantColorsResolver(input);
  return {
    background: `var(--icc-${color}-fill)`,
    hover: `color-mix(in srgb, var(--icc-${color}-fill) 92%, var(--icc-${color}-on-fill))`,
    color: `var(--icc-${color}-on-fill)`,
    border: `1px solid var(--icc-${color}-border)`,
  };
};

const textSize = (size: number) => `calc(${size / 16}rem * var(--icc-text-scale))`;
const heading = (size: number) => ({
  fontSize: textSize(size),
  lineHeight: 'var(--icc-title-leading)',
});

export function mantineTheme(closeLabel: string) {
  const closable = { closeButtonProps: { 'aria-label': closeLabel } };
  const dialog = { ...closable, padding: 'min(1.5rem, 5vw)' };
  return createTheme({
    primaryColor: 'primary',
    colors: {
      ...Object.fromEntries(TONES.map((tone) => [tone, colorsTuple(`var(--icc-${tone}-border)`)])),
      // Mantine's parts pick their greys by position in these two scales.
      gray: [
        light.background,
        light.sunken,
        light.sunken,
        light.line,
        light.line,
        light.outline,
        light.mutedText,
        light.mutedText,
        light.text,
        light.text,
      ],
      dark: [
        dark.text,
        dark.mutedText,
        dark.mutedText,
        dark.outline,
        dark.line,
        dark.line,
        dark.sunken,
        dark.surface,
        dark.background,
        dark.background,
      ],
    },
    black: light.text,
    variantColorResolver,
    fontFamily: 'var(--icc-font-body)',
    fontSizes: { xs: textSize(13), sm: textSize(14.5), md: textSize(16), lg: textSize(18) },
    fontWeights: { medium: '500' },
    lineHeights: { xs: 'var(--icc-leading)', sm: 'var(--icc-leading)', md: 'var(--icc-leading)' },
    headings: {
      fontFamily: 'var(--icc-font-heading)',
      sizes: { h1: heading(28), h2: heading(22), h3: heading(18), h4: heading(16) },
    },
    spacing: { xs: rem(SPACE.sm), md: rem(SPACE.md), lg: rem(SPACE.lg), xl: rem(SPACE.xl) },
    radius: { sm: rem(RADIUS.sm), md: rem(RADIUS.md), lg: rem(RADIUS.lg) },
    defaultRadius: 'md',
    cursorType: 'pointer',
    respectReducedMotion: true,
    components: {
      ActionIcon: { defaultProps: { variant: 'subtle', color: 'gray', size: 'lg' } },
      Badge: { defaultProps: { variant: 'light' } },
      // With no variant named, Mantine would not ask the resolver for a background.
      Button: { defaultProps: { variant: 'filled' } },
      Checkbox: { defaultProps: { radius: 6, iconColor: 'var(--icc-surface)' } },
      Radio: { defaultProps: { iconColor: 'var(--icc-surface)' } },
      Drawer: { defaultProps: dialog },
      Modal: { defaultProps: { ...dialog, xOffset: '2.5vw', radius: 'lg', centered: true } },
      Notification: { defaultProps: { ...closable, withBorder: true } },
      Menu: {
        defaultProps: {
          shadow: 'md',
          position: 'bottom-end',
          withInitialFocusPlaceholder: false,
          // By default even a closed menu hears every key, and a long lesson has hundreds of them.
          clickOutsideEvents: ['mousedown', 'touchstart'],
        },
      },
      Overlay: { defaultProps: { bg: 'var(--icc-scrim)' } },
      Popover: { defaultProps: { shadow: 'md' } },
      Select: { defaultProps: { allowDeselect: false, checkIconPosition: 'right' } },
      Tooltip: {
        defaultProps: { radius: 'sm', openDelay: 300, events: { hover: true, focus: true } },
      },
    },
  });
}

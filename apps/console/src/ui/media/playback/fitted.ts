import type { ImageRef } from '@icc/domain';
import type { CSSProperties } from 'react';

/** Gives a picture or video its place before it loads, at most `rems` high. */
export const fitted = ({ width, height }: ImageRef, rems: number): CSSProperties => ({
  display: 'block',
  aspectRatio: width / height,
  inlineSize: `min(100%, ${(rems * width) / height}rem)`,
  marginInline: 'auto',
  borderRadius: 'var(--mantine-radius-sm)',
  background: 'var(--icc-sunken)',
});

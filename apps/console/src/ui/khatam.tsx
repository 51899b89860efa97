import { khatamPath } from '@icc/theme';
import { rem } from '@mantine/core';
import type { ReactNode } from 'react';
import styles from './khatam.module.css';

const STAR = khatamPath(24, 24, 23);

interface KhatamProps {
  size?: number;
  variant?: 'outlined' | 'tinted' | 'filled' | 'onCover';
  children?: ReactNode;
}

/** The eight-pointed star, around a number, an initial or an icon. */
export function Khatam({ size = 44, variant = 'tinted', children }: KhatamProps) {
  return (
    <span
      aria-hidden
      className={styles.khatam}
      data-variant={variant}
      style={{ width: rem(size), fontSize: rem(size * 0.35) }}
    >
      <svg viewBox="0 0 48 48" className={styles.star}>
        <path d={STAR} vectorEffect="non-scaling-stroke" />
      </svg>
      <span className={styles.content}>{children}</span>
    </span>
  );
}

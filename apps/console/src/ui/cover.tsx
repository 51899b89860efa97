import { LATTICE } from '@icc/theme';
import { Box, type BoxProps } from '@mantine/core';
import { useId, type ReactNode } from 'react';
import styles from './cover.module.css';

interface CoverProps extends BoxProps {
  /** The side on which the lattice is strongest. It fades from there towards the text. */
  lattice?: 'end' | 'top' | 'bottom';
  children: ReactNode;
}

export function Cover({ lattice = 'end', className = '', children, ...box }: CoverProps) {
  const patternId = useId();
  return (
    <Box className={`${styles.cover} ${className}`} {...box}>
      <svg aria-hidden className={styles.lattice} data-side={lattice}>
        <pattern
          id={patternId}
          width={LATTICE.size}
          height={LATTICE.size}
          patternUnits="userSpaceOnUse"
        >
          <path d={LATTICE.path} fill="none" stroke="currentColor" />
        </pattern>
        <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </svg>
      {children}
    </Box>
  );
}

import { bindSigns } from '@icc/domain';
import { Box, type BoxProps } from '@mantine/core';
import styles from './arabic-text.module.css';

/** Also for inputs: `classNames={{ input: fontClasses.arabic }}`. */
export const fontClasses = { arabic: styles.arabic, quran: styles.quran, letter: styles.letter };

interface ArabicTextProps extends Omit<BoxProps, 'className'> {
  variant?: keyof typeof fontClasses;
  children: string;
}

export function ArabicText({ variant = 'arabic', children, ...box }: ArabicTextProps) {
  return (
    <Box
      component="span"
      display="block"
      lang="ar"
      dir="rtl"
      className={fontClasses[variant]}
      {...box}
    >
      {bindSigns(children)}
    </Box>
  );
}

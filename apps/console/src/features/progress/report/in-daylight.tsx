import { deriveTheme, NEUTRAL_BRAND } from '@icc/theme';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useInstitute } from '../../../platform';
import { cssVariables } from '../../../ui/theme/css-variables';
import { loadFonts } from '../../../ui/theme/fonts';

/** Paper is white in the dark too, so what is on it takes the theme's light colours. */
export function InDaylight({ children }: { children: ReactNode }) {
  const { brand } = useInstitute();
  const colours = useMemo(() => cssVariables(deriveTheme(brand, 'light')), [brand]);
  // The face that a report falls back on must be declared before printing begins.
  useEffect(() => loadFonts([NEUTRAL_BRAND.fontBody]), []);
  return <div style={colours}>{children}</div>;
}

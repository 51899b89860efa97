import { deriveTheme } from '@icc/theme';
import { useMemo, type ReactNode } from 'react';
import { useInstitute } from '../../../platform';
import { cssVariables } from '../../../ui/theme/css-variables';

/** Paper is white in the dark too, so what is on it takes the theme's light colours. */
export function InDaylight({ children }: { children: ReactNode }) {
  const { brand } = useInstitute();
  const colours = useMemo(() => cssVariables(deriveTheme(brand, 'light')), [brand]);
  return <div style={colours}>{children}</div>;
}

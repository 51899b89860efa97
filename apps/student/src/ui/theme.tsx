import { oncePer } from '@icc/domain';
import { deriveTheme, NEUTRAL_BRAND, type Brand, type Scheme, type Theme } from '@icc/theme';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export const ThemeContext = createContext(deriveTheme(NEUTRAL_BRAND, 'light'));

export const useTheme = (): Theme => use(ThemeContext);

interface ThemeProviderProps {
  brand?: Brand;
  /** By default, that of the theme around it. */
  scheme?: Scheme;
  children: ReactNode;
}

export function ThemeProvider({ brand = NEUTRAL_BRAND, scheme, children }: ThemeProviderProps) {
  const outer = useTheme();
  const shown = scheme ?? outer.scheme;
  const { primary, secondary, fontHeading, fontBody } = brand;
  const theme = useMemo(
    () => deriveTheme({ primary, secondary, fontHeading, fontBody }, shown),
    [primary, secondary, fontHeading, fontBody, shown],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Gives a hook for styles that are built once for each theme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T) {
  const sheetFor = oncePer((theme: Theme): T => StyleSheet.create(build(theme)));

  return function useStyles(): T {
    return sheetFor(useTheme());
  };
}

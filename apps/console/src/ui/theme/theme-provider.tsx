import { deriveTheme } from '@icc/theme';
import { DirectionProvider, MantineProvider } from '@mantine/core';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLook } from '../../platform';
import { cssVariables } from './css-variables';
import { loadFonts } from './fonts';
import { mantineTheme } from './mantine-theme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const brand = useLook((look) => look.brand);
  const theme = useMemo(() => mantineTheme(t('close')), [t]);
  const variables = useMemo(
    () => ({
      variables: {},
      light: cssVariables(deriveTheme(brand, 'light')),
      dark: cssVariables(deriveTheme(brand, 'dark')),
    }),
    [brand],
  );

  useEffect(() => loadFonts(Object.values(deriveTheme(brand, 'light').fonts)), [brand]);

  return (
    <DirectionProvider>
      <MantineProvider
        theme={theme}
        cssVariablesResolver={() => variables}
        defaultColorScheme="auto"
      >
        {children}
      </MantineProvider>
    </DirectionProvider>
  );
}

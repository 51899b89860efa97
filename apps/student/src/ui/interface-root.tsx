import { directionOf } from '@icc/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureRoot } from '../device/gestures';
import { useLanguage } from '../i18n';
import { Directed } from './direction';
import { ThemeProvider } from './theme';
import { InterfaceLanguage } from './typography';

/** The neutral theme in the device's colour scheme, laid out in the language's direction. */
export function InterfaceRoot({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const language = useLanguage();
  return (
    <GestureRoot>
      <ThemeProvider scheme={scheme}>
        <Directed direction={directionOf(language)} style={styles.root}>
          <InterfaceLanguage value={language}>{children}</InterfaceLanguage>
        </Directed>
      </ThemeProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

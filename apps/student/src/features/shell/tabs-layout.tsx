import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useIsTablet } from '../../ui';
import { useSelectedClass } from '../classes/selected-class';
import { TabBar, TABS } from './tab-bar';

/** On the web the other tabs only move behind this one, where the Tab key would still reach them. */
function Scene({ children }: { children: ReactNode }) {
  return <View style={[styles.scene, !useIsFocused() && styles.behind]}>{children}</View>;
}

export function TabsLayout() {
  const brand = useSelectedClass()?.institute.brand;
  // "left" comes first in a row, and so is at the right in Arabic.
  const tabBarPosition = useIsTablet() ? 'left' : 'bottom';

  return (
    <ThemeProvider brand={brand}>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition }}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, behind: { visibility: 'hidden' } });

import { Tabs } from 'expo-router/js-tabs';
import { ThemeProvider, useDirection, useIsTablet } from '../../ui';
import { useSelectedClass } from '../classes/selected-class';
import { TabBar, TABS } from './tab-bar';

export function TabsLayout() {
  const brand = useSelectedClass()?.institute.brand;
  const startEdge = useDirection() === 'rtl' ? 'right' : 'left';
  const tabBarPosition = useIsTablet() ? startEdge : 'bottom';

  return (
    <ThemeProvider brand={brand}>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </ThemeProvider>
  );
}

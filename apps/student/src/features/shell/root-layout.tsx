import { DefaultTheme, LocaleProvider, Slot, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { InterfaceRoot, Toasts, useDirection, useTheme } from '../../ui';
import { AccountProvider } from '../accounts/account-provider';
import { NotificationLink } from '../notifications/notification-link';

function Navigation() {
  const { scheme, colours } = useTheme();
  const colors = { ...DefaultTheme.colors, background: colours.background };
  useEffect(() => void setBackgroundColorAsync(colours.background), [colours.background]);

  return (
    <ThemeProvider value={{ ...DefaultTheme, dark: scheme === 'dark', colors }}>
      <LocaleProvider direction={useDirection()}>
        <Slot />
      </LocaleProvider>
    </ThemeProvider>
  );
}

export function RootLayout() {
  return (
    <InterfaceRoot>
      <StatusBar style="auto" />
      <AccountProvider>
        <Navigation />
        <NotificationLink />
      </AccountProvider>
      <Toasts />
    </InterfaceRoot>
  );
}

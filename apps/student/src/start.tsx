import { registerRootComponent } from 'expo';
import './device/polyfills';
import { Routes } from './routes';
import { SettingsContext, type Settings } from './settings';

export function startApp(settings: Settings) {
  registerRootComponent(() => (
    <SettingsContext value={settings}>
      <Routes />
    </SettingsContext>
  ));
}

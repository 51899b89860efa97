import { registerRootComponent } from 'expo';
import { Routes } from './routes';
import { SettingsContext, type Settings } from './settings';

export function startApp(settings: Settings) {
  registerRootComponent(() => (
    <SettingsContext value={settings}>
      <Routes />
    </SettingsContext>
  ));
}

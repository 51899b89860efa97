import { registerRootComponent } from 'expo';
import './device/polyfills';
import { clearUnfinishedRecordings } from './device/audio/microphone';
import { testConnectionAgainst } from './device/network';
import { Routes } from './routes';
import { SettingsContext, type Settings } from './settings';

export function startApp(settings: Settings) {
  clearUnfinishedRecordings();
  testConnectionAgainst(settings.serverUrl);
  registerRootComponent(() => (
    <SettingsContext value={settings}>
      <Routes />
    </SettingsContext>
  ));
}

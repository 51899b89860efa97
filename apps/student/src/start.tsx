import { registerRootComponent } from 'expo';
import './device/polyfills';
import { clearUnfinishedRecordings } from './device/audio/microphone';
import { Routes } from './routes';
import { SettingsContext, type Settings } from './settings';

export function startApp(settings: Settings) {
  clearUnfinishedRecordings();
  registerRootComponent(() => (
    <SettingsContext value={settings}>
      <Routes />
    </SettingsContext>
  ));
}

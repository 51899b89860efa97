import { requiredContext } from './required-context';

export interface Settings {
  serverUrl: string;
  /** The only origin from which the preview takes messages. */
  consoleOrigin: string;
}

export const [SettingsContext, useSettings] = requiredContext<Settings>('Settings');

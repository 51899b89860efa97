import type { LiveRoomProvider } from '@icc/ports';
import { requiredContext } from './required-context';

export interface Settings {
  serverUrl: string;
  /** The only origin from which the preview takes messages. */
  consoleOrigin: string;
  /** Fetches the provider's code when a room is first opened. */
  loadLiveRooms: () => Promise<LiveRoomProvider>;
}

export const [SettingsContext, useSettings] = requiredContext<Settings>('Settings');

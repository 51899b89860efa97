import type { CrashReporter, LiveRoomProvider, Notifications } from '@icc/ports';
import { requiredContext } from './required-context';

export interface Settings {
  serverUrl: string;
  reportCrash?: CrashReporter;
  /** The only origin from which the preview takes messages. */
  consoleOrigin: string;
  /** Without it, Profile says that this device can't be notified. */
  notifications?: Notifications;
  /** Fetches the provider's code when a room is first opened. */
  loadLiveRooms: () => Promise<LiveRoomProvider>;
}

export const [SettingsContext, useSettings] = requiredContext<Settings>('Settings');

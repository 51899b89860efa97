import type { LiveRoomProvider } from '@icc/ports';
import { startCall } from './call';

/** The seat on the server knows its room, so the device has no use for the name. */
export const janusProvider: LiveRoomProvider = { join: (_roomName, room) => startCall(room) };

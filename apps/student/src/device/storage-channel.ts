/** Between a browser's tabs. None hears its own messages. */
export const changedKeys = new BroadcastChannel('storage');

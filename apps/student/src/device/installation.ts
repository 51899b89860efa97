// A phone's app is installed already, and its documents are never cleared to make room.

export const installApp = (): Promise<void> => Promise.resolve();

export const askToKeepStorage = (): Promise<void> => Promise.resolve();

/** A phone runs one copy of the app, so nothing else ever changes its storage. */
export const watchOtherTabs = (_path: string, _listener: (key: string) => void): void => undefined;

import type { PreviewState } from '@icc/api';

export interface ConsoleFrame {
  /** Until the returned function is called. */
  listen: (consoleOrigin: string, onShow: (state: PreviewState) => void) => () => void;
}

/** The console's frame around the app. A phone has none. */
export const findConsoleFrame = (): ConsoleFrame | null => null;

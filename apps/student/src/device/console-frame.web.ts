import type { ConsoleToPreview, PreviewToConsole } from '@icc/api';
import type { ConsoleFrame } from './console-frame';

const frame: ConsoleFrame = {
  listen(consoleOrigin, onShow) {
    function receive({ origin, source, data }: MessageEvent<Partial<ConsoleToPreview> | null>) {
      const isFromConsole = origin === consoleOrigin && source === window.parent;
      if (isFromConsole && data?.type === 'icc:show' && data.state) onShow(data.state);
    }

    window.addEventListener('message', receive);
    window.parent.postMessage({ type: 'icc:ready' } satisfies PreviewToConsole, consoleOrigin);
    return () => window.removeEventListener('message', receive);
  },
};

export const findConsoleFrame = (): ConsoleFrame | null =>
  window.parent === window ? null : frame;

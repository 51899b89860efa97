import {
  PREVIEW_PATH,
  type ConsoleToPreview,
  type PreviewState,
  type PreviewToConsole,
} from '@icc/api';
import { isRecord } from '@icc/domain';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../platform';

const READY: PreviewToConsole['type'] = 'icc:ready';

/** A frame reports no failure to load, so a long silence counts as one. */
const PATIENCE_MS = 20_000;

/** Posts `state` to the framed student app: when it says that it is ready, and at each change. */
export function usePreviewFrame(state: PreviewState) {
  const { studentUrl } = useServices();
  const { origin } = new URL(studentUrl);
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [greetings, setGreetings] = useState(0);
  const [isOverdue, setOverdue] = useState(false);

  useEffect(() => {
    const hear = (event: MessageEvent<unknown>) => {
      if (event.origin !== origin || event.source !== frameRef.current?.contentWindow) return;
      if (isRecord(event.data) && event.data.type === READY) setGreetings((count) => count + 1);
    };
    const timer = setTimeout(() => setOverdue(true), PATIENCE_MS);
    window.addEventListener('message', hear);
    return () => {
      clearTimeout(timer);
      window.removeEventListener('message', hear);
    };
  }, [origin]);

  useEffect(() => {
    const message: ConsoleToPreview = { type: 'icc:show', state };
    if (greetings > 0) frameRef.current?.contentWindow?.postMessage(message, origin);
  }, [greetings, origin, state]);

  return { frameRef, src: studentUrl + PREVIEW_PATH, isReady: greetings > 0, isOverdue };
}

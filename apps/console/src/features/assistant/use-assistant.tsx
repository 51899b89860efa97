import { lazy, Suspense, useState } from 'react';
import { notifyError } from '../../ui';

const loadPanel = async () => ({
  default: (await import('./panel/assistant-panel')).AssistantPanel,
});
const AssistantPanel = lazy(loadPanel);

/** The panel's code comes when it is first opened. It then stays, so that closing it stops nothing. */
export function useAssistant() {
  const [isOpen, setOpen] = useState<boolean>();
  return {
    open: () => void loadPanel().then(() => setOpen(true), notifyError),
    panel: isOpen !== undefined && (
      <Suspense>
        <AssistantPanel isOpen={isOpen} onClose={() => setOpen(false)} />
      </Suspense>
    ),
  };
}

import { lazy, Suspense, useState } from 'react';
import { loadAllWords } from '../../i18n';
import { notifyError } from '../../ui';

async function loadPanel() {
  const [panel] = await Promise.all([import('./panel/assistant-panel'), loadAllWords()]);
  return { default: panel.AssistantPanel };
}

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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast, Toaster } from 'sonner';

/** A toast brings its own side margins. */
const EDGES = { left: 0, right: 0 };
const FULL_WIDTH = { style: { width: '100%' } };

export const raiseToast = (id: string, content: ReactElement) =>
  void toast.custom(() => content, { id });

export function Toasts() {
  const { t } = useTranslation();
  return (
    <Toaster
      position="top-center"
      customAriaLabel={t('notices')}
      mobileOffset={EDGES}
      toastOptions={FULL_WIDTH}
    />
  );
}

import type { ModalProps } from '@mantine/core';
import { Suspense, useState, type ReactNode } from 'react';
import { LoadingState } from '../loaded';
import { FormDialog } from './form-dialog';

/** For a form that opens from a menu, which is gone by the time it shows. The form may be lazy. */
export function useDialog(size?: ModalProps['size']) {
  const [shown, setShown] = useState<{ title: string; form: ReactNode }>();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  function open(title: string, form: ReactNode) {
    setShown({ title, form });
    setOpen(true);
  }

  const element = (
    <FormDialog size={size} title={shown?.title} opened={isOpen} onClose={close}>
      <Suspense fallback={<LoadingState />}>{shown?.form}</Suspense>
    </FormDialog>
  );
  return { open, close, element };
}

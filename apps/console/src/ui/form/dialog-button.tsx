import { Button, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { FormDialog } from './form-dialog';

interface DialogButtonProps extends Pick<ButtonProps, 'variant'> {
  icon: LucideIcon;
  label: string;
  children: (close: () => void) => ReactNode;
}

/** A button that opens a small form. */
export function DialogButton({ icon: Icon, label, variant, children }: DialogButtonProps) {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant={variant} leftSection={<Icon size={18} />} onClick={open}>
        {label}
      </Button>
      <FormDialog title={label} opened={isOpen} onClose={close}>
        {children(close)}
      </FormDialog>
    </>
  );
}

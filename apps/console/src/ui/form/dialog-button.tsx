import { Button, Modal, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface DialogButtonProps extends Pick<ButtonProps, 'variant'> {
  icon: LucideIcon;
  label: string;
  children: (close: () => void) => ReactNode;
}

/** A button that opens a small form. A stray click outside doesn't throw away what was typed. */
export function DialogButton({ icon: Icon, label, variant, children }: DialogButtonProps) {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant={variant} leftSection={<Icon size={18} />} onClick={open}>
        {label}
      </Button>
      <Modal title={label} opened={isOpen} onClose={close} closeOnClickOutside={false}>
        {children(close)}
      </Modal>
    </>
  );
}

import { Modal, type ModalProps } from '@mantine/core';

/** A stray click outside doesn't throw away what was typed. */
export const FormDialog = (modal: ModalProps) => <Modal closeOnClickOutside={false} {...modal} />;

import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { t } from 'i18next';

interface Question {
  title: string;
  message: string;
  /** The verb on the button. */
  action: string;
  onConfirm: () => void;
}

/** Asks before what can't be undone. */
export function confirmAction({ title, message, action, onConfirm }: Question) {
  modals.openConfirmModal({
    title,
    children: <Text>{message}</Text>,
    labels: { confirm: action, cancel: t('cancel') },
    confirmProps: { color: 'wrong' },
    onConfirm,
  });
}

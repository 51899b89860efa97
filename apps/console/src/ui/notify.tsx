import { Button, Group, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { t } from 'i18next';
import { errorMessage } from '../platform';

const UNDO_MS = 12_000;

export function notify(message: string) {
  notifications.show({ role: 'status', title: message, message: null });
}

export function notifyFailure(message: string) {
  notifications.show({ color: 'wrong', title: message, message: null, autoClose: 8_000 });
}

export const notifyError = (error: unknown) => notifyFailure(errorMessage(error));

export function notifyUndo(message: string, onUndo: () => void) {
  const undo = () => {
    notifications.hide(id);
    onUndo();
  };
  const id = notifications.show({
    role: 'status',
    autoClose: UNDO_MS,
    message: (
      <Group justify="space-between" wrap="nowrap">
        <Text size="sm" c="bright">
          {message}
        </Text>
        <Button variant="light" flex="none" onClick={undo}>
          {t('undo')}
        </Button>
      </Group>
    ),
  });
}

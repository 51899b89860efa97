import { Button, Group, Modal, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import { useEndSession } from '../use-end-session';

/** The way out of a class, and a question before any other. */
export function LeaveGuard({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('live', { keyPrefix: 'room' });
  const end = useEndSession(sessionId);
  const blocker = useBlocker(true);
  useWindowEvent('beforeunload', (event) => event.preventDefault());

  return (
    <>
      <Button color="wrong" onClick={end}>
        {t('end')}
      </Button>
      <Modal
        title={t('leave')}
        opened={blocker.state === 'blocked'}
        onClose={() => blocker.reset?.()}
      >
        <Text>{t('leaveHelp')}</Text>
        <Group justify="end" gap="sm" mt="md">
          <Button variant="default" onClick={blocker.proceed}>
            {t('leave')}
          </Button>
          <Button data-autofocus onClick={blocker.reset}>
            {t('stay')}
          </Button>
        </Group>
      </Modal>
    </>
  );
}

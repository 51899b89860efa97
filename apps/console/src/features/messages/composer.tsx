import { Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { errorMessage, useServices } from '../../platform';
import { Notice } from '../../ui';
import { useDesk } from '../desk/desk-provider';
import { useDraft, type Address } from './drafts';
import { MessageFields } from './message-fields';
import styles from './messages.module.css';

export function Composer({ address, onSent }: { address: Address; onSent: () => void }) {
  const { classId, studentId } = address;
  const { t } = useTranslation('messages');
  const { client, queries, queryClient } = useServices();
  const desk = useDesk();
  const { draft, latest, change, clear } = useDraft(address);

  const send = useMutation({
    async mutationFn() {
      const message = latest();
      await desk.voicesUploaded(message);
      await (studentId
        ? client.api.messages.sendReply({ ...message, classId, studentId })
        : client.api.messages.sendAnnouncement({ ...message, classId }));
      clear(message);
      await queryClient.invalidateQueries({ queryKey: queries.messages.key() });
    },
    onSuccess: onSent,
  });

  return (
    <Stack gap="xs" className={styles.composer}>
      {send.isError && (
        <Notice tone="wrong" title={t('notSent')} message={errorMessage(send.error)} />
      )}
      <MessageFields
        label={t(studentId ? 'write' : 'writeToClass')}
        value={draft}
        onChange={change}
        onSend={send.mutate}
        isSending={send.isPending}
      />
    </Stack>
  );
}

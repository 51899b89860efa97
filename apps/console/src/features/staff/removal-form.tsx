import { uuid } from '@icc/domain';
import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../platform';
import { Form, notify, useServerForm } from '../../ui';
import { needsSuccessor, SuccessorField, type Leaving } from './successor-field';

export function RemovalForm({ leaver, staff, onDone }: Leaving & { onDone: () => void }) {
  const { t } = useTranslation('staff', { keyPrefix: 'remove' });
  const { api } = useClient();
  const form = useServerForm({
    initialValues: { successorId: '' },
    schemas: needsSuccessor(leaver) ? { successorId: uuid() } : {},
    async submit({ successorId }) {
      await api.staff.removeTeacher({
        teacherId: leaver.id,
        successorId: successorId || undefined,
      });
      notify(t('done', { name: leaver.displayName }));
      onDone();
    },
  });

  return (
    <Form form={form} action={t('action')} destructive onCancel={onDone}>
      <Text>{t('help')}</Text>
      {needsSuccessor(leaver) && (
        <SuccessorField leaver={leaver} staff={staff} {...form.field('successorId')} />
      )}
    </Form>
  );
}

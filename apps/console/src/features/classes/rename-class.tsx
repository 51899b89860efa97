import { nameSchema, type TaughtClass } from '@icc/api';
import { TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../platform';
import { Form, useServerForm } from '../../ui';

export function RenameForm({ taught, onDone }: { taught: TaughtClass; onDone: () => void }) {
  const { t } = useTranslation(['classes', 'common']);
  const { api } = useClient();
  const form = useServerForm({
    initialValues: { name: taught.name },
    schemas: { name: nameSchema },
    submit: ({ name }) => api.classes.renameClass({ classId: taught.id, name }).then(onDone),
  });

  return (
    <Form form={form} action={t('common:saveChanges')} onCancel={onDone}>
      <TextInput label={t('name')} autoFocus data-autofocus {...form.field('name')} />
    </Form>
  );
}

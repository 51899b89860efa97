import { nameSchema, type TaughtClass } from '@icc/api';
import { TextInput } from '@mantine/core';
import { Pencil } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../platform';
import { DialogButton, Form, useServerForm } from '../../ui';

export function RenameClassButton({ taught }: { taught: TaughtClass }) {
  const { t } = useTranslation('classes');
  return (
    <DialogButton icon={Pencil} label={t('rename')} variant="default">
      {(close) => <RenameForm taught={taught} onDone={close} />}
    </DialogButton>
  );
}

function RenameForm({ taught, onDone }: { taught: TaughtClass; onDone: () => void }) {
  const { t } = useTranslation(['classes', 'common']);
  const { api } = useClient();
  const form = useServerForm({
    initialValues: { name: taught.name },
    schemas: { name: nameSchema },
    submit: ({ name }) => api.classes.renameClass({ classId: taught.id, name }).then(onDone),
  });

  return (
    <Form form={form} action={t('common:saveChanges')} onCancel={onDone}>
      <TextInput label={t('name')} data-autofocus {...form.field('name')} />
    </Form>
  );
}

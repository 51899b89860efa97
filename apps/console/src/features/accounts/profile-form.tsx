import { nameSchema } from '@icc/api';
import { TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useClient, useSession, useTeacher } from '../../platform';
import { Form, LanguageSelect, useServerForm } from '../../ui';

export function ProfileForm({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation(['accounts', 'common']);
  const { api } = useClient();
  const { id, displayName, language } = useTeacher();
  const form = useServerForm({
    initialValues: { displayName, language },
    schemas: { displayName: nameSchema },
    async submit(values) {
      useSession.setState(await api.accounts.updateProfile({ userId: id, ...values }));
      onDone();
    },
  });

  return (
    <Form form={form} action={t('common:saveChanges')} onCancel={onDone}>
      <TextInput
        label={t('name')}
        description={t('nameHelp')}
        data-autofocus
        autoComplete="name"
        {...form.field('displayName')}
      />
      <LanguageSelect
        label={t('language')}
        value={form.values.language}
        onChange={(chosen) => form.setField('language', chosen)}
      />
    </Form>
  );
}

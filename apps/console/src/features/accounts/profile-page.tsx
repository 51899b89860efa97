import { nameSchema } from '@icc/api';
import { Box, Paper, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { setLanguage } from '../../i18n';
import { useClient, useSession, useTeacher } from '../../platform';
import { Form, LanguageSelect, notify, Page, useServerForm } from '../../ui';
import { YourData } from './your-data';

export function ProfilePage() {
  const { t } = useTranslation(['accounts', 'common']);
  const { api } = useClient();
  const { id, email, displayName, language } = useTeacher();
  const form = useServerForm({
    initialValues: { displayName, language },
    schemas: { displayName: nameSchema },
    async submit(values) {
      useSession.setState(await api.accounts.updateProfile({ userId: id, ...values }));
      await setLanguage(values.language);
      notify(t('common:save.saved', { lng: values.language }));
    },
  });

  return (
    <Page title={t('profile')} subtitle={<bdi>{email}</bdi>}>
      <Paper withBorder radius="lg" p="min(var(--icc-gutter), 1.5rem)" maw="28rem">
        <Form form={form} action={t('common:saveChanges')}>
          <TextInput
            label={t('name')}
            description={t('nameHelp')}
            autoComplete="name"
            {...form.field('displayName')}
          />
          <LanguageSelect
            label={t('language')}
            value={form.values.language}
            onChange={(chosen) => form.setField('language', chosen)}
          />
        </Form>
      </Paper>
      <Box maw="28rem">
        <YourData />
      </Box>
    </Page>
  );
}

import { emailSchema } from '@icc/api';
import { UserPlus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { useClient } from '../../platform';
import { DialogButton, Form, LanguageSelect, notify, useServerForm } from '../../ui';
import { EmailField } from '../accounts/fields';

export function InviteButton() {
  const { t } = useTranslation('staff');
  return (
    <DialogButton icon={UserPlus} label={t('invite.title')}>
      {(close) => <InviteForm onDone={close} />}
    </DialogButton>
  );
}

function InviteForm({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation('staff', { keyPrefix: 'invite' });
  const { api } = useClient();
  const form = useServerForm({
    initialValues: { email: '', language: useLanguage() },
    schemas: { email: emailSchema },
    refusals: { ALREADY_A_COLLEAGUE: 'email' },
    async submit(values) {
      await api.staff.inviteTeacher(values);
      notify(t('sent', { email: values.email }));
      onDone();
    },
  });

  return (
    <Form form={form} action={t('send')} onCancel={onDone}>
      <EmailField
        size="sm"
        autoComplete="off"
        description={t('help')}
        data-autofocus
        {...form.field('email')}
      />
      <LanguageSelect
        label={t('language')}
        value={form.values.language}
        onChange={(language) => form.setField('language', language)}
      />
    </Form>
  );
}

import { emailSchema } from '@icc/api';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { useClient } from '../../platform';
import { Form, useServerForm } from '../../ui';
import { DoorHeading } from './door';
import { EmailField } from './fields';

export type CodePurpose = 'signIn' | 'resetPassword';

interface RequestCodeFormProps {
  email: string;
  purpose: CodePurpose;
  onSent: (email: string) => void;
}

export function RequestCodeForm({ email, purpose, onSent }: RequestCodeFormProps) {
  const { t } = useTranslation('accounts');
  const { auth } = useClient();
  const language = useLanguage();
  const form = useServerForm({
    initialValues: { email },
    schemas: { email: emailSchema },
    async submit(values) {
      await auth.requestCode({ ...values, purpose, language });
      onSent(values.email);
    },
  });

  return (
    <>
      <DoorHeading title={t(`code.${purpose}.title`)}>{t(`code.${purpose}.help`)}</DoorHeading>
      <Form form={form} action={t('code.send')} unreachable={t('unavailable')}>
        <EmailField autoFocus {...form.field('email')} />
      </Form>
    </>
  );
}

import { nameSchema, passwordSchema, type Outputs } from '@icc/api';
import { TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useLanguage } from '../../i18n';
import { useClient } from '../../platform';
import { Form, useServerForm } from '../../ui';
import { DoorHeading } from './door';
import { EmailField, PasswordField } from './fields';

type InvitationFormProps = Outputs['accounts']['invitation'] & { token: string };

export function InvitationForm({ token, email, instituteName, hasAccount }: InvitationFormProps) {
  const { t } = useTranslation('accounts');
  const { auth, session } = useClient();
  const language = useLanguage();
  const navigate = useNavigate();
  const form = useServerForm({
    initialValues: { displayName: '', password: '' },
    schemas: { displayName: nameSchema, password: passwordSchema },
    refusals: { COMMON_PASSWORD: 'password', WRONG_CREDENTIALS: 'password' },
    async submit(values) {
      const { delivery } = session.device;
      await session.begin(await auth.acceptInvitation({ ...values, token, language, delivery }));
      await navigate('/', { replace: true });
    },
  });

  return (
    <>
      <DoorHeading title={t('invitation.title')}>
        {t('invitation.help', { instituteName })}
      </DoorHeading>
      <Form form={form} action={t('invitation.accept')}>
        <EmailField readOnly variant="filled" value={email} />
        <TextInput
          label={t('name')}
          description={t('nameHelp')}
          autoFocus
          autoComplete="name"
          size="md"
          {...form.field('displayName')}
        />
        {hasAccount ? (
          <PasswordField description={t('invitation.hasAccount')} {...form.field('password')} />
        ) : (
          <PasswordField isNew label={t('password')} {...form.field('password')} />
        )}
      </Form>
    </>
  );
}

import { emailSchema } from '@icc/api';
import { filledText, LIMITS } from '@icc/domain';
import { Button, Divider } from '@mantine/core';
import { Mail } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useClient, useSession } from '../../platform';
import { Form, Notice, useServerForm } from '../../ui';
import { DoorHeading } from './door';
import { EmailField, FieldLink, PasswordField } from './fields';
import type { CodePurpose } from './request-code-form';

interface PasswordFormProps {
  email: string;
  onWantCode: (request: { email: string; purpose: CodePurpose }) => void;
}

export function PasswordForm({ email, onWantCode }: PasswordFormProps) {
  const { t } = useTranslation('accounts');
  const { auth, session } = useClient();
  const wasCutShort = useSession((state) => state.wasCutShort);
  const form = useServerForm({
    initialValues: { email, password: '' },
    schemas: { email: emailSchema, password: filledText(LIMITS.passwordMax) },
    refusals: { WRONG_CREDENTIALS: 'password', NOT_A_TEACHER: 'email' },
    submit: async (values) => session.begin(await auth.signIn({ ...values, ...session.device })),
  });
  const wantCode = (purpose: CodePurpose) => () =>
    onWantCode({ email: form.values.email, purpose });

  return (
    <>
      <DoorHeading title={t('signIn')}>{t('signInHelp')}</DoorHeading>
      {wasCutShort && <Notice tone="awaiting" message={t('cutShort')} />}
      <Form form={form} action={t('signIn')} unreachable={t('unavailable')}>
        <EmailField autoFocus {...form.field('email')} />
        <PasswordField {...form.field('password')} />
        <FieldLink onClick={wantCode('resetPassword')}>{t('forgot')}</FieldLink>
      </Form>
      <Divider label={t('or')} my={-8} />
      <Button
        variant="default"
        size="lg"
        fz="md"
        px="sm"
        leftSection={<Mail size={18} />}
        onClick={wantCode('signIn')}
      >
        {t('code.want')}
      </Button>
    </>
  );
}

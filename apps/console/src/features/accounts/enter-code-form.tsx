import { emailCodeSchema, passwordSchema } from '@icc/api';
import { TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { useClient } from '../../platform';
import { Form, notify, useServerForm, useWrite } from '../../ui';
import { DoorHeading } from './door';
import { FieldLink, PasswordField } from './fields';
import type { CodePurpose } from './request-code-form';

export function EnterCodeForm({ email, purpose }: { email: string; purpose: CodePurpose }) {
  const { t } = useTranslation('accounts');
  const { auth, session } = useClient();
  const language = useLanguage();
  const isReset = purpose === 'resetPassword';

  const form = useServerForm({
    initialValues: { code: '', password: '' },
    schemas: { code: emailCodeSchema, password: isReset ? passwordSchema : undefined },
    refusals: { WRONG_CODE: 'code', COMMON_PASSWORD: 'password' },
    async submit({ code, password }) {
      const proof = { email, code, ...session.device };
      const tokens = isReset
        ? auth.resetPassword({ ...proof, password })
        : auth.signInWithCode(proof);
      await session.begin(await tokens);
    },
  });
  const resend = useWrite(async () => {
    await auth.requestCode({ email, purpose, language });
    notify(t('code.resent'));
  });

  return (
    <>
      <DoorHeading title={t('code.check')}>{t('code.checkHelp', { email })}</DoorHeading>
      <Form
        form={form}
        action={t(isReset ? 'setPassword' : 'signIn')}
        unreachable={t('unavailable')}
      >
        <TextInput
          label={t('code.label')}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          dir="ltr"
          size="md"
          styles={{
            input: {
              fontSize: '1.5rem',
              height: '3.5rem',
              textAlign: 'center',
              letterSpacing: '0.3em',
            },
          }}
          {...form.field('code')}
        />
        <FieldLink disabled={resend.isPending} onClick={() => resend.mutate()}>
          {t('code.resend')}
        </FieldLink>
        {isReset && <PasswordField isNew {...form.field('password')} />}
      </Form>
    </>
  );
}

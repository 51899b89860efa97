import { yupResolver } from '@hookform/resolvers/yup';
import { emailCodeSchema, passwordSchema } from '@icc/api';
import { record } from '@icc/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../ui/form';
import { useAccountFields } from '../use-account-fields';
import { CodeStep, type SentCode } from './code-step';
import { EmailStep } from './email-step';
import { useSignIn } from './use-sign-in';

const resolver = yupResolver(record({ code: emailCodeSchema, password: passwordSchema }));

function PasswordStep({ sent }: { sent: SentCode }) {
  const { t } = useTranslation('accounts');
  const fields = useAccountFields();
  const form = useForm({ resolver, defaultValues: { code: '', password: '' } });
  const submission = useSignIn(
    form,
    (values, { auth, session }) =>
      auth.resetPassword({ ...values, ...session.device, email: sent.email }),
    { WRONG_CODE: 'code', COMMON_PASSWORD: 'password' },
  );

  return (
    <CodeStep sent={sent} submitLabel={t('reset.submit')} submission={submission}>
      <FormField
        control={form.control}
        {...fields.code}
        autoFocus
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        {...fields.newPassword}
        label={t('fields.newPassword')}
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </CodeStep>
  );
}

export function ResetScreen() {
  const { t } = useTranslation('accounts', { keyPrefix: 'reset' });
  return (
    <EmailStep
      purpose="resetPassword"
      title={t('title')}
      message={t('message')}
      next={PasswordStep}
    />
  );
}

import { yupResolver } from '@hookform/resolvers/yup';
import { emailCodeSchema, nameSchema, passwordSchema } from '@icc/api';
import { record } from '@icc/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n';
import { FormField } from '../../../ui/form';
import { useAccountFields } from '../use-account-fields';
import { CodeStep, type SentCode } from './code-step';
import { EmailStep } from './email-step';
import { useSignIn } from './use-sign-in';

const resolver = yupResolver(
  record({ code: emailCodeSchema, displayName: nameSchema.trim(), password: passwordSchema }),
);

function AccountStep({ sent }: { sent: SentCode }) {
  const { t } = useTranslation('accounts');
  const language = useLanguage();
  const fields = useAccountFields();
  const form = useForm({ resolver, defaultValues: { code: '', displayName: '', password: '' } });
  const submission = useSignIn(
    form,
    (values, { auth, session }) =>
      auth.signUp({ ...values, ...session.device, email: sent.email, language }),
    { WRONG_CODE: 'code', COMMON_PASSWORD: 'password' },
  );

  return (
    <CodeStep sent={sent} submitLabel={t('signUp.submit')} submission={submission}>
      <FormField
        control={form.control}
        {...fields.code}
        autoFocus
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <FormField
        control={form.control}
        {...fields.displayName}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        {...fields.newPassword}
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </CodeStep>
  );
}

export function SignUpScreen() {
  const { t } = useTranslation('accounts', { keyPrefix: 'signUp' });
  return (
    <EmailStep purpose="signUp" title={t('title')} message={t('message')} next={AccountStep} />
  );
}

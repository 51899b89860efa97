import { yupResolver } from '@hookform/resolvers/yup';
import { emailCodeSchema } from '@icc/api';
import { record } from '@icc/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../ui/form';
import { useAccountFields } from '../use-account-fields';
import { CodeStep, type SentCode } from './code-step';
import { EmailStep } from './email-step';
import { useSignIn } from './use-sign-in';

const resolver = yupResolver(record({ code: emailCodeSchema }));

function SignInStep({ sent }: { sent: SentCode }) {
  const { t } = useTranslation('accounts');
  const fields = useAccountFields();
  const form = useForm({ resolver, defaultValues: { code: '' } });
  const submission = useSignIn(
    form,
    ({ code }, { auth, session }) =>
      auth.signInWithCode({ ...session.device, email: sent.email, code }),
    { WRONG_CODE: 'code' },
  );

  return (
    <CodeStep sent={sent} submitLabel={t('signIn.title')} submission={submission}>
      <FormField
        control={form.control}
        {...fields.code}
        autoFocus
        onSubmitEditing={submission.submit}
      />
    </CodeStep>
  );
}

export function CodeSignInScreen() {
  const { t } = useTranslation('accounts', { keyPrefix: 'codeSignIn' });
  return <EmailStep purpose="signIn" title={t('title')} message={t('message')} next={SignInStep} />;
}

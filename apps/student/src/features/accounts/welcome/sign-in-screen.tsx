import { yupResolver } from '@hookform/resolvers/yup';
import { emailSchema, typedPasswordSchema } from '@icc/api';
import { record } from '@icc/domain';
import { router, type Href } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, goBack, QuietActions } from '../../../ui';
import { FormField, FormScreen } from '../../../ui/form';
import { useAccountFields } from '../use-account-fields';
import { typedEmail, useSignIn } from './use-sign-in';

const resolver = yupResolver(
  record({ email: emailSchema.trim(), password: typedPasswordSchema.required() }),
);

export function SignInScreen() {
  const { t } = useTranslation('accounts');
  const fields = useAccountFields();
  const form = useForm({ resolver, defaultValues: { email: typedEmail.getState(), password: '' } });
  const submission = useSignIn(form, (values, { auth, session }) =>
    auth.signIn({ ...values, ...session.device }),
  );

  function continueAt(href: Href) {
    typedEmail.setState(form.getValues('email'));
    router.push(href);
  }

  return (
    <FormScreen
      title={t('signIn.title')}
      submitLabel={t('signIn.title')}
      submission={submission}
      onBack={() => goBack('/welcome')}
    >
      <FormField
        control={form.control}
        {...fields.email}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        {...fields.password}
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
      <QuietActions>
        <Button
          variant="plain"
          icon={Mail}
          label={t('signIn.useCode')}
          onPress={() => continueAt('/welcome/code')}
        />
        <Button
          variant="plain"
          icon={KeyRound}
          label={t('signIn.forgot')}
          onPress={() => continueAt('/welcome/reset')}
        />
      </QuietActions>
    </FormScreen>
  );
}

import { yupResolver } from '@hookform/resolvers/yup';
import { emailSchema, typedPasswordSchema, type Account } from '@icc/api';
import { record } from '@icc/domain';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { goBack, Notice, Screen, Text } from '../../ui';
import { FormField, FormScreen, useSubmission } from '../../ui/form';
import { useAccount, useAccountKeeper } from './account-provider';
import { useAccountFields } from './use-account-fields';

const resolver = yupResolver(
  record({ email: emailSchema.trim(), password: typedPasswordSchema.required() }),
);

function DeletionForm({ account }: { account: Account | null }) {
  const { t } = useTranslation('accounts', { keyPrefix: 'deletion' });
  const keeper = useAccountKeeper();
  const fields = useAccountFields();
  const form = useForm({ resolver, defaultValues: { email: account?.email ?? '', password: '' } });
  const submission = useSubmission(
    form,
    (credentials) => keeper.deleteAccount(credentials).then(() => router.replace('/welcome')),
    { fields: { WRONG_CREDENTIALS: 'password' } },
  );

  return (
    <FormScreen
      destructive
      title={t('title')}
      message={t('message')}
      submitLabel={t('confirm')}
      submission={submission}
      onBack={() => goBack('/')}
    >
      <Notice tone="awaiting" icon={TriangleAlert} message={t(account ? 'whose' : 'forGood')}>
        {account?.users.map(({ id, displayName }) => (
          <Text key={id} variant="label" align="center">
            {displayName}
          </Text>
        ))}
      </Notice>
      <FormField control={form.control} {...fields.email} readOnly={account !== null} />
      <FormField control={form.control} {...fields.password} />
    </FormScreen>
  );
}

/** It stands outside signing in, so that someone who no longer has the app can use its address. */
export function DeletionScreen() {
  const { isRestored, account } = useAccount();
  return isRestored ? <DeletionForm account={account} /> : <Screen />;
}

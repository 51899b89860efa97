import { yupResolver } from '@hookform/resolvers/yup';
import { typedPasswordSchema } from '@icc/api';
import { record } from '@icc/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, Text } from '../../ui';
import { FormField, useSubmission } from '../../ui/form';
import { useAccountFields } from './use-account-fields';

const resolver = yupResolver(record({ password: typedPasswordSchema.required() }));

interface PasswordFormProps {
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm: (password: string) => Promise<unknown>;
  onClose: () => void;
}

function PasswordForm(props: PasswordFormProps) {
  const { message, confirmLabel, destructive, onConfirm, onClose } = props;
  const { t } = useTranslation('accounts');
  const fields = useAccountFields();
  const form = useForm({ resolver, defaultValues: { password: '' } });
  const { submit, isBusy, failure } = useSubmission(
    form,
    ({ password }) => onConfirm(password).then(onClose),
    { fields: { WRONG_PASSWORD: 'password' } },
  );

  return (
    <>
      <Text tone="muted">{message}</Text>
      <FormField
        control={form.control}
        {...fields.password}
        label={t('fields.accountPassword')}
        onSubmitEditing={submit}
      />
      {failure !== undefined && <Notice tone="wrong" message={failure} />}
      <Button
        label={confirmLabel}
        tone={destructive ? 'wrong' : 'primary'}
        isBusy={isBusy}
        onPress={submit}
      />
    </>
  );
}

/** For what only the holder of the account may do, and not every child who holds the phone. */
export function PasswordSheet(props: PasswordFormProps & { isOpen: boolean; title: string }) {
  const { isOpen, title, ...form } = props;
  return (
    <Sheet isOpen={isOpen} title={title} onClose={form.onClose}>
      <PasswordForm {...form} />
    </Sheet>
  );
}

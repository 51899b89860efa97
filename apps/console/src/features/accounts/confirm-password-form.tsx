import { typedPasswordSchema } from '@icc/api';
import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Form, useServerForm } from '../../ui';
import { PasswordField } from './fields';

interface ConfirmPasswordFormProps {
  message: string;
  action: string;
  onConfirm: (password: string) => Promise<void>;
  onDone: () => void;
}

export function ConfirmPasswordForm({
  message,
  action,
  onConfirm,
  onDone,
}: ConfirmPasswordFormProps) {
  const { t } = useTranslation('staff');
  const form = useServerForm({
    initialValues: { password: '' },
    schemas: { password: typedPasswordSchema.required() },
    refusals: { WRONG_PASSWORD: 'password' },
    submit: ({ password }) => onConfirm(password).then(onDone),
  });

  return (
    <Form form={form} action={action} onCancel={onDone}>
      <Text>{message}</Text>
      <PasswordField
        label={t('yourPassword')}
        size="sm"
        data-autofocus
        {...form.field('password')}
      />
    </Form>
  );
}

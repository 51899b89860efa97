import { LIMITS } from '@icc/domain';
import {
  Anchor,
  PasswordInput,
  TextInput,
  type PasswordInputProps,
  type TextInputProps,
} from '@mantine/core';
import { Eye, EyeOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';

export function EmailField(props: TextInputProps) {
  const { t } = useTranslation('accounts');
  return (
    <TextInput
      label={t('email')}
      type="email"
      autoComplete="username"
      dir="ltr"
      size="md"
      {...props}
    />
  );
}

const RevealIcon = ({ reveal }: { reveal: boolean }) =>
  reveal ? <EyeOff size={18} /> : <Eye size={18} />;

export function PasswordField({ isNew, ...props }: PasswordInputProps & { isNew?: boolean }) {
  const { t } = useTranslation('accounts');
  return (
    <PasswordInput
      label={t(isNew ? 'newPassword' : 'password')}
      description={isNew && t('passwordHelp', { least: LIMITS.passwordMin })}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      aria-invalid={Boolean(props.error)}
      size="md"
      visibilityToggleIcon={RevealIcon}
      visibilityToggleButtonProps={{ 'aria-label': t('reveal'), tabIndex: 0 }}
      {...props}
    />
  );
}

/** A lesser action, tucked under a field. */
export const FieldLink = (button: {
  disabled?: boolean;
  onClick: () => void;
  children: string;
}) => <Anchor component="button" type="button" size="sm" me="auto" my={-8} py={8} {...button} />;

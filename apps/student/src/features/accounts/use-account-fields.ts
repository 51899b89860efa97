import { LIMITS } from '@icc/domain';
import { useTranslation } from 'react-i18next';

const EXACT = { autoCapitalize: 'none', autoCorrect: false, direction: 'ltr' } as const;

/** Each account field's words, keyboard and autofill, to spread into a `FormField`. */
export function useAccountFields() {
  const { t } = useTranslation('accounts', { keyPrefix: 'fields' });
  const lengths = { min: LIMITS.passwordMin, max: LIMITS.passwordMax };
  const password = {
    ...EXACT,
    name: 'password',
    label: t('password'),
    secureTextEntry: true,
  } as const;

  return {
    email: {
      ...EXACT,
      name: 'email',
      label: t('email'),
      rule: t('emailRule'),
      inputMode: 'email',
      autoComplete: 'email',
    },
    code: {
      ...EXACT,
      name: 'code',
      label: t('code'),
      rule: t('codeRule'),
      inputMode: 'numeric',
      autoComplete: 'one-time-code',
      variant: 'title',
      style: { textAlign: 'center', letterSpacing: 8 },
    },
    displayName: {
      name: 'displayName',
      label: t('name'),
      hint: t('nameHint'),
      rule: t('nameRule', { max: LIMITS.name }),
      autoCapitalize: 'words',
      autoComplete: 'name',
    },
    password: { ...password, rule: t('passwordRule'), autoComplete: 'current-password' },
    newPassword: {
      ...password,
      hint: t('newPasswordHint', lengths),
      rule: t('newPasswordRule', lengths),
      autoComplete: 'new-password',
    },
  } as const;
}

import { refusalOf, UnreachableError } from '@icc/api';
import { useTranslation } from 'react-i18next';

export interface Wording {
  unreachable?: string;
  unexpected?: string;
}

/** Puts a failed request into words that say what to do next. */
export function useFailureMessage() {
  const { t } = useTranslation();

  return (error: unknown, wording: Wording = {}): string => {
    if (error instanceof UnreachableError) return wording.unreachable ?? t('needsConnection');

    const refusal = refusalOf(error);
    switch (refusal?.code) {
      case 'WRONG_CREDENTIALS':
      case 'WRONG_PASSWORD':
      case 'HAND_OVER_FIRST':
      case 'WRONG_CODE':
      case 'COMMON_PASSWORD':
      case 'CODE_NOT_RECOGNISED':
      case 'REMOVED_FROM_CLASS':
        return t(`refusals.${refusal.code}`);
      case 'LIMIT_REACHED':
        return t('refusals.LIMIT_REACHED', { limit: refusal.data.limit });
      case 'TOO_MANY_TRIES':
        return t('refusals.TOO_MANY_TRIES', {
          count: Math.ceil((refusal.data.retryAfterSeconds ?? 60) / 60),
        });
      default:
        return wording.unexpected ?? t('didNotWork');
    }
  };
}

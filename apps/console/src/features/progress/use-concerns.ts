import { CONCERN_RULES, type Concern } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../platform';

/** Why a student may need help, in words. */
export function useConcerns(concerns: Concern[]) {
  const { t } = useTranslation('progress');
  const passMark = useFormats().percent(CONCERN_RULES.passMark);
  return concerns.map(({ kind, count }) => t(`concerns.${kind}`, { count, passMark }));
}

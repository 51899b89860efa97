import type { Citation } from '@icc/domain';
import { useTranslation } from 'react-i18next';

export function useAyaRange() {
  const { t } = useTranslation('quran');
  return ({ from, to }: Citation) => (from === to ? t('aya', { from }) : t('ayat', { from, to }));
}

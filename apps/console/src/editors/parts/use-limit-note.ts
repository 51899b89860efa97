import { useTranslation } from 'react-i18next';

/** A full field drops the end of a paste without a word, so it has to say that it is full. */
export function useLimitNote(text: string, limit: number) {
  const { t } = useTranslation('editors');
  return text.length >= limit ? t('full', { limit }) : undefined;
}

import { amountOf, cite, localeOf, type Citation } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';

export function useWording() {
  const { t } = useTranslation('hifz');
  const language = useLanguage();
  return {
    cited: (ranges: Citation[]) => cite(ranges, language),
    amount: (lines: number) => {
      const { unit, count } = amountOf(lines);
      return t(unit, { count });
    },
    day: (date: string, parts: Intl.DateTimeFormatOptions) =>
      new Date(date).toLocaleDateString(localeOf(language), { ...parts, timeZone: 'UTC' }),
  };
}

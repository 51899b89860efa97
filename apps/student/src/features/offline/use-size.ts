import { localeOf } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';

/** Writes bytes as megabytes, the unit in which mobile data is sold. */
export function useSize(): (bytes: number) => string {
  const { t } = useTranslation('offline');
  const locale = localeOf(useLanguage());
  return (bytes) => {
    const megabytes = Math.ceil(bytes / 100_000) / 10;
    const digits = { maximumFractionDigits: megabytes < 100 ? 1 : 0 };
    return t('megabytes', { size: megabytes.toLocaleString(locale, digits) });
  };
}

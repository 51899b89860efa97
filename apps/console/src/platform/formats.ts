import { localeOf, type Language } from '@icc/domain';
import { useMemo } from 'react';
import { useLanguage } from '../i18n';
import { useInstitute } from './institute';

/** Dates are in the institute's time zone, wherever the teacher happens to be. */
export function useFormats(chosen?: Language) {
  const own = useLanguage();
  const language = chosen ?? own;
  const { timeZone } = useInstitute();

  return useMemo(() => {
    const locale = localeOf(language);
    const date = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone });
    const time = new Intl.DateTimeFormat(locale, {
      dateStyle: 'long',
      timeStyle: 'short',
      timeZone,
    });
    const clock = new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone });
    const day = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', timeZone });
    const percent = new Intl.NumberFormat(locale, { style: 'percent' });
    const showing = (parts: Intl.DateTimeFormatOptions) => (timestamp: string) =>
      new Date(timestamp).toLocaleString(locale, { ...parts, timeZone });
    return {
      time: showing({ timeStyle: 'short' }),
      dayOfMonth: showing({ day: 'numeric' }),
      weekdayTime: showing({ dateStyle: 'full', timeStyle: 'short' }),
      date: (timestamp: string) => date.format(new Date(timestamp)),
      day: (timestamp: string) => day.format(new Date(timestamp)),
      dateTime: (timestamp: string) => time.format(new Date(timestamp)),
      clock: (timestamp: string) => clock.format(new Date(timestamp)),
      /** The time if it is today, and otherwise the day. */
      brief: (timestamp: string) => {
        const moment = new Date(timestamp);
        return (date.format(moment) === date.format() ? clock : day).format(moment);
      },
      list: (items: string[]) => new Intl.ListFormat(locale).format(items),
      percent: (outOf100: number) => percent.format(outOf100 / 100),
    };
  }, [language, timeZone]);
}

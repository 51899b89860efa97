import { localeOf, type Language } from '@icc/domain';
import { useMemo } from 'react';
import { useLanguage } from '../i18n';
import { useInstitute } from './institute';

const DAY_AND_TIME = { day: 'numeric', month: 'long', hour: 'numeric', minute: '2-digit' } as const;

export function formatsFor(language: Language, timeZone: string) {
  const locale = localeOf(language);
  const showing = (parts: Intl.DateTimeFormatOptions) => {
    let format: Intl.DateTimeFormat | undefined;
    return (timestamp: string | number) =>
      (format ??= new Intl.DateTimeFormat(locale, { ...parts, timeZone })).format(
        new Date(timestamp),
      );
  };
  const date = showing({ dateStyle: 'long' });
  const clock = showing({ timeStyle: 'short' });
  const day = showing({ day: 'numeric', month: 'short' });
  const year = showing({ year: 'numeric' });
  /** Names the year only when it isn't this one. */
  const dated = (parts: Intl.DateTimeFormatOptions) => {
    const [near, far] = [showing(parts), showing({ ...parts, year: 'numeric' })];
    return (timestamp: string) => (year(timestamp) === year(Date.now()) ? near : far)(timestamp);
  };
  const percent = new Intl.NumberFormat(locale, { style: 'percent' });
  return {
    date,
    clock,
    day,
    dayOfMonth: showing({ day: 'numeric' }),
    dateTime: dated(DAY_AND_TIME),
    weekdayTime: dated({ weekday: 'long', ...DAY_AND_TIME }),
    /** The time if it is today, and otherwise the day. */
    brief: (timestamp: string) => (date(timestamp) === date(Date.now()) ? clock : day)(timestamp),
    list: (items: string[]) => new Intl.ListFormat(locale).format(items),
    percent: (outOf100: number) => percent.format(outOf100 / 100),
  };
}

/** Dates are in the institute's time zone, wherever the teacher happens to be. */
export function useFormats(chosen?: Language) {
  const own = useLanguage();
  const language = chosen ?? own;
  const { timeZone } = useInstitute();

  return useMemo(() => formatsFor(language, timeZone), [language, timeZone]);
}

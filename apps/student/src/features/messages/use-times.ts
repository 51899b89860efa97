import { localeOf } from '@icc/domain';
import { useMemo } from 'react';
import { useLanguage } from '../../i18n';

export const dayOf = (time: string) => new Date(time).toDateString();

/** By the device's own clock and time zone, as in any messaging app. */
export function useTimes() {
  const language = useLanguage();
  return useMemo(() => {
    function formatAs(options: Intl.DateTimeFormatOptions) {
      const formatter = new Intl.DateTimeFormat(localeOf(language), options);
      return (time: string) => formatter.format(new Date(time));
    }
    const clock = formatAs({ hour: 'numeric', minute: '2-digit' });
    const date = formatAs({ day: 'numeric', month: 'short' });
    return {
      clock,
      day: formatAs({ weekday: 'long', day: 'numeric', month: 'long' }),
      brief: (time: string) => (dayOf(time) === new Date().toDateString() ? clock : date)(time),
    };
  }, [language]);
}

export type Times = ReturnType<typeof useTimes>;

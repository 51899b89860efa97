import { localeOf } from '@icc/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n';
import { Icon, Text } from '../../ui';
import { useNow } from '../work/sitting/use-now';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

const midnightOf = (time: number) => new Date(time).setHours(0, 0, 0, 0);

interface DueLineProps {
  dueAt: string;
  isMet?: boolean;
  /** For a teacher's preview. A student gets the phone's own clock, which they plan by. */
  timeZone?: string;
}

export function DueLine({ dueAt, isMet, timeZone }: DueLineProps) {
  const { t } = useTranslation('homework', { keyPrefix: 'due' });
  const language = useLanguage();
  const [due, now] = [Date.parse(dueAt), useNow(MINUTE_MS)];
  const locale = localeOf(language);
  const format = (parts: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...parts, timeZone }).format(due);

  const near = !timeZone && NEAR_DAYS[Math.round((midnightOf(due) - midnightOf(now)) / DAY_MS) + 1];
  const day = near ? t(near) : format({ weekday: 'short', day: 'numeric', month: 'short' });
  const time = format({ hour: 'numeric', minute: '2-digit' }).replaceAll(' ', '\u00a0');
  const tone = !isMet && (due < now || near === 'today') ? 'awaiting' : 'muted';

  return (
    <View style={styles.line}>
      <Icon icon={CalendarClock} size={16} tone={tone} />
      <Text variant="caption" tone={tone} bold={tone !== 'muted'} style={styles.words}>
        {t(due < now ? 'past' : 'coming', { day, time })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
});

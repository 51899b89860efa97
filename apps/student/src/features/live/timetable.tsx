import { localeOf } from '@icc/domain';
import { SPACE } from '@icc/theme';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n';
import { IconButton, Khatam, makeStyles, Text } from '../../ui';

interface TimetableRowProps {
  title: string;
  startsAt: string;
  /** The device's, unless given. */
  timeZone?: string;
  onAdd?: () => void;
}

export function TimetableRow({ title, startsAt, timeZone, onAdd }: TimetableRowProps) {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const start = new Date(startsAt);
  const when = start.toLocaleString(localeOf(useLanguage()), {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });

  return (
    <View role="listitem" style={styles.row}>
      <View aria-hidden>
        <Khatam size={44} label={start.toLocaleDateString('en', { day: 'numeric', timeZone })} />
      </View>
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="muted">
          {when}
        </Text>
      </View>
      {onAdd && (
        <IconButton
          icon={CalendarPlus}
          tone="primary"
          label={t('addToCalendar', { title, when })}
          onPress={onAdd}
        />
      )}
    </View>
  );
}

export function Timetable({ children }: { children: ReactNode }) {
  const { t } = useTranslation('live');
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="heading">
        {t('coming')}
      </Text>
      <View role="list">{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  section: { gap: SPACE.xs, paddingVertical: SPACE.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  words: { flex: 1 },
}));

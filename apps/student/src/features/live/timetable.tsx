import { localeOf } from '@icc/domain';
import { SPACE } from '@icc/theme';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n';
import { IconButton, Khatam, Row, Text } from '../../ui';

interface TimetableRowProps {
  title: string;
  startsAt: string;
  /** The device's, unless given. */
  timeZone?: string;
  onAdd?: () => void;
}

export function TimetableRow({ title, startsAt, timeZone, onAdd }: TimetableRowProps) {
  const { t } = useTranslation('live');
  const start = new Date(startsAt);
  const when = start.toLocaleString(localeOf(useLanguage()), {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });

  const day = (
    <View aria-hidden>
      <Khatam size={44} label={start.toLocaleDateString('en', { day: 'numeric', timeZone })} />
    </View>
  );
  const add = onAdd && (
    <IconButton
      icon={CalendarPlus}
      tone="primary"
      label={t('addToCalendar', { title, when })}
      onPress={onAdd}
    />
  );

  return (
    <Row role="listitem" ornament={day} end={add}>
      <Text variant="label">{title}</Text>
      <Text variant="caption" tone="muted">
        {when}
      </Text>
    </Row>
  );
}

export function Timetable({ children }: { children: ReactNode }) {
  const { t } = useTranslation('live');
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="heading">
        {t('coming')}
      </Text>
      <View role="list">{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 12, paddingVertical: SPACE.sm } });

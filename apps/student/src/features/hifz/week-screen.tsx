import { localeOf } from '@icc/domain';
import { useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n';
import { EmptyState, goBack, Header, PendingState, Screen, SyncTag, Text } from '../../ui';
import { PortionRow } from './portion-row';
import { usePortions } from './use-portions';

const DAY = { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' } as const;

export function WeekScreen() {
  const { t } = useTranslation('hifz');
  const locale = localeOf(useLanguage());
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const { read, portions, today } = usePortions(classId);

  function headingOf(date: string) {
    if (date < today) return t('earlier');
    if (date === today) return t('today');
    return new Date(date)
      .toLocaleDateString(locale, DAY)
      .replace(/^./, (first) => first.toUpperCase());
  }
  const inOrder = [...portions].sort((a, b) => Number(a.date < today) - Number(b.date < today));
  const rows = inOrder.map((portion) => ({ portion, heading: headingOf(portion.date) }));

  return (
    <Screen
      ground="surface"
      header={<Header title={t('week')} onBack={() => goBack('/')} end={<SyncTag read={read} />} />}
    >
      {!read.data && <PendingState read={read} />}
      {read.data && rows.length === 0 && <EmptyState icon={CalendarDays} title={t('notSet')} />}
      <View style={styles.days}>
        {rows.map(({ portion, heading }, place) => (
          <View key={portion.date + portion.kind}>
            {heading !== rows[place - 1]?.heading && (
              <Text role="heading" variant="heading" style={styles.heading}>
                {heading}
              </Text>
            )}
            <PortionRow classId={classId} portion={portion} />
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  days: { marginTop: -20 },
  heading: { paddingTop: 20, paddingBottom: 12 },
});

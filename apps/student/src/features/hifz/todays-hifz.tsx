import { SPACE } from '@icc/theme';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HomeClass } from '../../offline';
import { Button, makeStyles, Text } from '../../ui';
import { ClassLook } from '../classes/class-look';
import { HomeSection } from '../classes/home-section';
import { PortionRow } from './portion-row';
import { usePortions } from './use-portions';

function Today({ classId }: { classId: string }) {
  const { t } = useTranslation('hifz');
  const styles = useStyles();
  const { portions, today } = usePortions(classId);
  const todays = portions.filter(({ date }) => date === today);
  return (
    <HomeSection title={t('todays')}>
      {todays.length === 0 && (
        <Text tone="muted" style={styles.none}>
          {t(portions.some(({ date }) => date > today) ? 'dayOff' : 'notSet')}
        </Text>
      )}
      {todays.map((portion) => (
        <PortionRow key={portion.kind} classId={classId} portion={portion} />
      ))}
      <View style={styles.links}>
        <Button
          variant="plain"
          icon={CalendarDays}
          label={t('week')}
          onPress={() => router.push(`/classes/${classId}/hifz`)}
        />
        <Button
          variant="plain"
          icon={LayoutGrid}
          label={t('map.title')}
          onPress={() => router.push(`/classes/${classId}/hifz/map`)}
        />
      </View>
    </HomeSection>
  );
}

/** For Home. Two classes of one institute share a record, which is shown once. */
export const TodaysHifz = ({ classes }: { classes: HomeClass[] }) =>
  classes
    .filter(({ hifz }) => hifz)
    .filter(
      (joined, _, all) =>
        joined === all.find(({ institute }) => institute.id === joined.institute.id),
    )
    .map((joined) => (
      <ClassLook key={joined.id} of={joined}>
        <Today classId={joined.id} />
      </ClassLook>
    ));

const useStyles = makeStyles(({ colours }) => ({
  none: { paddingBottom: 12 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
}));

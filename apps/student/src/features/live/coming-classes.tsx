import { localeOf } from '@icc/domain';
import type { LiveSession } from '@icc/api';
import { SPACE } from '@icc/theme';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addToCalendar } from '../../device/calendar';
import { useLanguage } from '../../i18n';
import type { HomeClass } from '../../offline';
import { useSettings } from '../../settings';
import { IconButton, Khatam, makeStyles, showToast, Text, useLocalise } from '../../ui';
import { ClassLook } from '../classes/class-look';
import { sessionsOf } from './sessions';

const SHOWN = 3;

function ComingClass({ joined, session }: { joined: HomeClass; session: LiveSession }) {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const localise = useLocalise();
  const { serverUrl } = useSettings();
  const title = session.title || localise(joined.course.title);
  const startDate = new Date(session.startsAt);
  const language = useLanguage();
  const when = startDate.toLocaleString(localeOf(language), {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    hour: 'numeric',
    minute: '2-digit',
  });

  const add = () =>
    addToCalendar({
      id: session.id,
      title,
      notes: `${joined.institute.name}\n${joined.name}`,
      url: `${serverUrl}/classes/${joined.id}/live/${session.id}`,
      startDate,
      endDate: new Date(startDate.getTime() + session.minutes * 60_000),
    }).catch(() => showToast(t('calendarFailed'), 'wrong'));

  return (
    <View role="listitem" style={styles.row}>
      <View aria-hidden>
        <Khatam size={44} label={String(startDate.getDate())} />
      </View>
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="muted">
          {when}
        </Text>
      </View>
      <IconButton
        icon={CalendarPlus}
        tone="primary"
        label={t('addToCalendar', { title, when })}
        onPress={() => void add()}
      />
    </View>
  );
}

export function ComingClasses({ classes }: { classes: HomeClass[] }) {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const coming = sessionsOf(classes, 'scheduled').slice(0, SHOWN);
  if (coming.length === 0) return null;

  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="heading">
        {t('coming')}
      </Text>
      <View role="list">
        {coming.map((next) => (
          <ClassLook key={next.session.id} of={next.joined}>
            <ComingClass {...next} />
          </ClassLook>
        ))}
      </View>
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

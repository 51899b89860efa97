import type { LessonStatus } from '@icc/domain';
import { SPACE } from '@icc/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShownLesson } from '../../offline';
import {
  Column,
  Icon,
  Khatam,
  makeStyles,
  Tappable,
  Text,
  useLocalise,
  type KhatamProps,
} from '../../ui';
import { TestStanding } from '../progress/test-standing';

const STARS: Record<LessonStatus, KhatamProps> = {
  notStarted: { look: 'outlined', tone: 'muted' },
  inProgress: { look: 'tinted' },
  completed: { look: 'filled' },
};

interface LessonRowProps {
  lesson: ShownLesson;
  number: number;
  isLast: boolean;
  onPress: () => void;
}

export function LessonRow({ lesson, number, isLast, onPress }: LessonRowProps) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const localise = useLocalise();
  const isInProgress = lesson.status === 'inProgress';

  return (
    <Column>
      <Tappable role="link" onPress={onPress} style={styles.row}>
        <View style={styles.spine}>
          <View style={[styles.thread, number > 1 && styles.drawn]} />
          <Khatam label={String(number)} {...STARS[lesson.status]} />
          <View style={[styles.thread, !isLast && styles.drawn]} />
        </View>
        <View style={[styles.body, !isLast && styles.ruled]}>
          <View style={styles.words}>
            <Text variant="label">{localise(lesson.title)}</Text>
            <View style={styles.standing}>
              <Text variant="caption" tone={isInProgress ? 'primary' : 'muted'} bold={isInProgress}>
                {t(`status.${lesson.status}`)}
              </Text>
              <TestStanding lesson={lesson} />
            </View>
          </View>
          <Icon icon={ChevronRight} size={20} tone="muted" />
        </View>
      </Tappable>
    </Column>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: { flexDirection: 'row', gap: SPACE.md },
  spine: { alignItems: 'center' },
  thread: { flex: 1, width: 2 },
  drawn: { backgroundColor: colours.line },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
  },
  ruled: { borderBottomWidth: 1, borderColor: colours.line },
  words: { flex: 1, gap: SPACE.xs },
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
}));

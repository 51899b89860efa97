import { SPACE } from '@icc/theme';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShownLesson } from '../../offline';
import {
  Badges,
  makeStyles,
  ProgressBar,
  Tappable,
  Text,
  useIsCramped,
  useLocalise,
} from '../../ui';
import { TestStanding } from './test-standing';

export function ProgressRow({ classId, lesson }: { classId: string; lesson: ShownLesson }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const isCramped = useIsCramped();
  const localise = useLocalise();
  const { id, title, status, percent, hasTest, score, unsent } = lesson;
  const isTestDue = status === 'inProgress' && hasTest && !score && !unsent;

  return (
    <Tappable
      role="link"
      onPress={() => router.navigate(`/classes/${classId}/lessons/${id}`)}
      style={styles.row}
    >
      <View style={!isCramped && styles.titleLine}>
        <Text variant="label" style={!isCramped && styles.title}>
          {localise(title)}
        </Text>
        <Text variant="caption" tone="muted">
          {status === 'notStarted' ? t('status.notStarted') : t('read', { percent })}
        </Text>
      </View>
      {status !== 'notStarted' && (
        <ProgressBar
          aria-hidden
          percent={percent}
          label={t(`status.${status}`)}
          style={styles.bar}
        />
      )}
      {(score ?? unsent) && (
        <Badges>
          <TestStanding lesson={lesson} />
        </Badges>
      )}
      {isTestDue && (
        <Text variant="caption" tone="muted">
          {t('testNotTaken')}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: { gap: SPACE.sm, paddingVertical: SPACE.md, borderTopWidth: 1, borderColor: colours.line },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
  bar: { height: 4 },
}));

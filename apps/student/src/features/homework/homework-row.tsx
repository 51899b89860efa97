import type { DueHomework, HandIn } from '@icc/api';
import { SPACE } from '@icc/theme';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePendingWork } from '../../offline';
import { Icon, Khatam, makeStyles, Tappable, Text, useLocalise } from '../../ui';
import { DeliveryBadge } from '../work/delivery';
import { uploadsOf } from '../work/standing';
import { useSitting } from '../work/work-in-hand';
import { DueLine } from './due-line';
import { HandInBadges } from './hand-in-badges';
import { queuedHandIns } from './pending';

interface HomeworkRowProps {
  homework: DueHomework & { handIn?: HandIn | null };
  /** For a student who has more than one class. */
  className?: string;
}

export function HomeworkRow({ homework, className }: HomeworkRowProps) {
  const { t } = useTranslation('homework');
  const styles = useStyles();
  const localise = useLocalise();
  const pending = usePendingWork();
  const { id, classId, title, dueAt, exerciseCount, handIn } = homework;
  const isBegun = useSitting(id) !== undefined;
  const queued = queuedHandIns(id, pending);
  const isDone = Boolean(handIn) || queued.length > 0;
  const caption =
    className ?? (!isDone && exerciseCount > 0 && t('exercises', { count: exerciseCount }));

  return (
    <Tappable
      role="link"
      onPress={() => router.navigate(`/classes/${classId}/homework/${id}`)}
      style={styles.row}
    >
      {isDone ? (
        <Khatam size={44} look="filled" icon={Check} />
      ) : (
        <Khatam size={44} look={isBegun ? 'tinted' : 'outlined'} icon={NotebookPen} />
      )}
      <View style={styles.words}>
        <Text variant="label">{localise(title)}</Text>
        {caption !== false && (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        )}
        {isDone ? (
          <View style={styles.badges}>
            {handIn && <HandInBadges handIn={handIn} />}
            <DeliveryBadge unsent={[...queued, ...uploadsOf(handIn?.id, pending)]} />
          </View>
        ) : (
          <DueLine dueAt={dueAt} />
        )}
      </View>
      <Icon icon={ChevronRight} size={20} tone="muted" />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 14,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  words: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: 2 },
}));

import type { DueHomework, HandIn } from '@icc/api';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { usePendingWork } from '../../offline';
import { Badges, Khatam, TappableRow, Text, useLocalise } from '../../ui';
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
  const localise = useLocalise();
  const pending = usePendingWork();
  const { id, classId, title, dueAt, exerciseCount, handIn } = homework;
  const isBegun = useSitting(id) !== undefined;
  const queued = queuedHandIns(id, pending);
  const isDone = Boolean(handIn) || queued.length > 0;
  const caption =
    className ?? (!isDone && exerciseCount > 0 && t('exercises', { count: exerciseCount }));

  return (
    <TappableRow
      onPress={() => router.navigate(`/classes/${classId}/homework/${id}`)}
      ornament={
        isDone ? (
          <Khatam size={44} look="filled" icon={Check} />
        ) : (
          <Khatam size={44} look={isBegun ? 'tinted' : 'outlined'} icon={NotebookPen} />
        )
      }
    >
      <Text variant="label">{localise(title)}</Text>
      {caption !== false && (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      )}
      {isDone ? (
        <Badges>
          {handIn && <HandInBadges handIn={handIn} />}
          <DeliveryBadge unsent={[...queued, ...uploadsOf(handIn?.id, pending)]} />
        </Badges>
      ) : (
        <DueLine dueAt={dueAt} />
      )}
    </TappableRow>
  );
}

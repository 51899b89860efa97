import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OutcomeBadge } from '../../players';
import { Text } from '../../ui';
import { ExerciseRow } from '../work/exercise-row';
import type { Task } from './sitting';

export function TaskList({ tasks, onOpen }: { tasks: Task[]; onOpen: (id: string) => void }) {
  const { t } = useTranslation('work');
  return (
    <View>
      {tasks.map(({ exercise, marked, isDone }, index) => (
        <ExerciseRow
          key={exercise.id}
          exercise={exercise}
          number={index + 1}
          isDone={isDone}
          onPress={() => onOpen(exercise.id)}
        >
          {marked ? (
            <OutcomeBadge outcome={marked.outcome} />
          ) : (
            isDone && (
              <Text variant="caption" tone="muted">
                {t('overview.answered')}
              </Text>
            )
          )}
        </ExerciseRow>
      ))}
    </View>
  );
}

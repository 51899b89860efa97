import type { LessonDraft } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui';
import { LessonView } from '../courses/lesson/lesson-view';
import { TestCard } from '../courses/lesson/test-card';
import { ExerciseRow } from '../work/exercise-row';
import { useTrial } from './use-trial';

export function LessonPreview({ draft, focusId }: { draft: LessonDraft; focusId: string | null }) {
  const { t } = useTranslation('lesson');
  const { exercises, open, trial } = useTrial(draft.exercises, focusId);
  const test = exercises.filter(({ isTest }) => isTest);
  if (trial) return trial;

  return (
    <LessonView
      lesson={{ ...draft, exercises }}
      percentRead={0}
      focusId={focusId}
      renderExercise={(listed, number) => (
        <ExerciseRow
          exercise={listed}
          number={number}
          isDone={false}
          onPress={() => open(listed.id)}
        />
      )}
      ending={
        test.length > 0 && (
          <TestCard
            questions={test.length}
            minutes={draft.test.minutes}
            triesLeft={draft.test.tries}
          >
            <Button label={t('test.open')} onPress={() => open(test[0]?.id ?? null)} />
          </TestCard>
        )
      }
    />
  );
}

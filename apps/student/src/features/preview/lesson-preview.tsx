import {
  exerciseProblems,
  type AnswerOf,
  type LessonDraft,
  type PublishedExercise,
} from '@icc/domain';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { markOnDevice } from '../../players';
import { Button, Notice } from '../../ui';
import { LessonView } from '../courses/lesson/lesson-view';
import { TestCard } from '../courses/lesson/test-card';
import { ExerciseRow } from '../work/exercise-row';
import { Feedback } from '../work/practice/feedback';
import { PracticeView } from '../work/practice/practice-view';
import { asPublished } from './as-published';

interface TrialProps {
  exercise: PublishedExercise;
  /** The practice or the test, whichever it belongs to. */
  series: PublishedExercise[];
  isUnfinished: boolean;
  onOpen: (id: string | null) => void;
}

function Trial({ exercise, series, isUnfinished, onOpen }: TrialProps) {
  const { t } = useTranslation('lesson');
  const [answer, setAnswer] = useState<AnswerOf | null>(null);
  const [isChecked, setChecked] = useState(false);
  const marked = isChecked ? markOnDevice(exercise, answer) : null;
  const number = series.indexOf(exercise) + 1;
  const unfinished = isUnfinished && <Notice icon={PencilLine} message={t('unfinishedExercise')} />;

  return (
    <PracticeView
      {...{ exercise, number, answer, marked, isUnfinished }}
      total={series.length}
      feedback={marked ? <Feedback marked={marked} /> : unfinished}
      onChange={(changed) => {
        setAnswer(changed);
        setChecked(false);
      }}
      onCheck={() => setChecked(true)}
      onContinue={() => onOpen(series[number]?.id ?? null)}
      onClose={() => onOpen(null)}
    />
  );
}

export function LessonPreview({ draft, focusId }: { draft: LessonDraft; focusId: string | null }) {
  const { t } = useTranslation('lesson');
  const exercises = useMemo(() => draft.exercises.map(asPublished), [draft.exercises]);
  const test = exercises.filter(({ isTest }) => isTest);

  // The teacher may wander in the preview, until the editor's focus moves again.
  const [shown, setShown] = useState({ focusId, openId: focusId });
  if (shown.focusId !== focusId) setShown({ focusId, openId: focusId });
  const open = (openId: string | null) => setShown({ focusId, openId });

  const index = exercises.findIndex(({ id }) => id === shown.openId);
  const [exercise, written] = [exercises[index], draft.exercises[index]];
  if (exercise && written) {
    return (
      <Trial
        key={exercise.revisionId}
        exercise={exercise}
        series={exercises.filter(({ isTest }) => isTest === exercise.isTest)}
        isUnfinished={exerciseProblems(written).length > 0}
        onOpen={open}
      />
    );
  }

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

import {
  exerciseProblems,
  type AnswerOf,
  type Exercise,
  type PublishedExercise,
} from '@icc/domain';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { markOnDevice } from '../../players';
import { Notice } from '../../ui';
import { Feedback } from '../work/practice/feedback';
import { PracticeView } from '../work/practice/practice-view';
import { asPublished } from './as-published';

interface Rules {
  countsFirstAnswer?: boolean;
}

interface TrialProps extends Rules {
  exercise: PublishedExercise;
  /** The practice or the test, whichever it belongs to. */
  series: PublishedExercise[];
  isUnfinished: boolean;
  onOpen: (id: string | null) => void;
}

function Trial({ exercise, series, isUnfinished, onOpen, ...rules }: TrialProps) {
  const { t } = useTranslation('lesson');
  const [answer, setAnswer] = useState<AnswerOf | null>(null);
  const [isChecked, setChecked] = useState(false);
  const marked = isChecked ? markOnDevice(exercise, answer) : null;
  const number = series.indexOf(exercise) + 1;
  const unfinished = isUnfinished && <Notice icon={PencilLine} message={t('unfinishedExercise')} />;

  return (
    <PracticeView
      {...{ exercise, number, answer, marked, isUnfinished, ...rules }}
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

/** Lets a teacher try a draft's exercises. `trial` is the open one's screen. */
export function useTrial(drafts: Exercise[], focusId: string | null, rules?: Rules) {
  const exercises = useMemo(() => drafts.map(asPublished), [drafts]);

  // The teacher may wander in the preview, until the editor's focus moves again.
  const [shown, setShown] = useState({ focusId, openId: focusId });
  if (shown.focusId !== focusId) setShown({ focusId, openId: focusId });
  const open = (openId: string | null) => setShown({ focusId, openId });

  const index = exercises.findIndex(({ id }) => id === shown.openId);
  const [exercise, written] = [exercises[index], drafts[index]];
  const trial = exercise && written && (
    <Trial
      key={exercise.revisionId}
      exercise={exercise}
      series={exercises.filter(({ isTest }) => isTest === exercise.isTest)}
      isUnfinished={exerciseProblems(written).length > 0}
      onOpen={open}
      {...rules}
    />
  );
  return { exercises, open, trial };
}

import { isAutoMarked, isKind, type AnswerOf, type PublishedExercise } from '@icc/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Correction,
  correctionFor,
  ExercisePage,
  ExerciseView,
  isAnswered,
  putKeyboardAway,
  type MarkedAnswer,
} from '../../../players';
import { Button } from '../../../ui';
import { useIsRecording } from '../../../ui/media';
import { StepHeader } from '../step-header';
import { answerToMend } from './answer-to-mend';
import { FeedbackFirst, FeedbackSlot } from './feedback-first';
import { GuardedButton } from './guarded-button';
import { useWarmMarking } from './use-warm-marking';

interface PracticeViewProps {
  exercise: PublishedExercise;
  number: number;
  total: number;
  answer: AnswerOf | null;
  /** Null while the student is answering. */
  marked: MarkedAnswer | null;
  /** At the end of the header. */
  help?: ReactNode;
  /** Above the pinned action. */
  feedback: ReactNode;
  /** Above the exercise: what the teacher has said about it. */
  review?: ReactNode;
  /** For a draft that can't be marked yet. */
  isUnfinished?: boolean;
  isReadOnly?: boolean;
  /** As in homework: a marked answer stands, and what a teacher marks is sent later. */
  countsFirstAnswer?: boolean;
  /** Also begins another try. */
  onChange: (answer: AnswerOf | null) => void;
  onCheck: () => void;
  onContinue: () => void;
  onClose: () => void;
}

function PracticePage(props: PracticeViewProps) {
  const { exercise, number, total, answer, marked, countsFirstAnswer, onChange } = props;
  const { t } = useTranslation(['work', 'common']);
  const isRecording = useIsRecording();
  const solution = marked && correctionFor(exercise, marked);
  const isPlayable = isKind(exercise.kind) && !props.isUnfinished && !props.isReadOnly;

  const tryAgain = marked && isPlayable && (
    <GuardedButton
      variant="outlined"
      label={t('common:tryAgain')}
      onPress={() => onChange(answerToMend(exercise.kind, marked))}
      isGuarded
    />
  );

  const isOpen = isPlayable && !marked;
  const isMissing = isOpen && !isAnswered(exercise, answer);
  const skip = isMissing && (
    <Button variant="outlined" label={t('skip')} onPress={props.onContinue} />
  );

  const action =
    !isOpen || (countsFirstAnswer && !isAutoMarked(exercise.kind)) ? (
      <GuardedButton
        label={t('continue')}
        endIcon={ArrowRight}
        disabled={isMissing}
        onPress={props.onContinue}
        isGuarded={marked !== null}
      />
    ) : (
      <GuardedButton
        {...(isAutoMarked(exercise.kind)
          ? { label: t('check') }
          : { label: t('send'), endIcon: SendHorizontal })}
        disabled={isRecording || isMissing}
        onPress={() => {
          putKeyboardAway();
          props.onCheck();
        }}
      />
    );

  return (
    <ExercisePage
      header={<StepHeader number={number} total={total} onClose={props.onClose} end={props.help} />}
      notice={<FeedbackSlot />}
      lesserAction={countsFirstAnswer ? skip : tryAgain}
      action={action}
    >
      {props.review}
      <ExerciseView
        exercise={exercise}
        answer={marked ? marked.answer : answer}
        marks={marked?.parts}
        onChange={marked || props.isReadOnly ? undefined : onChange}
      />
      {solution && <Correction exercise={exercise} solution={solution} />}
    </ExercisePage>
  );
}

/** One exercise on a screen of its own. It saves nothing, so the console's preview shows it too. */
export function PracticeView(props: PracticeViewProps) {
  useWarmMarking(props.exercise);
  return (
    <FeedbackFirst isMarked={props.marked !== null} feedback={props.feedback}>
      <PracticePage {...props} />
    </FeedbackFirst>
  );
}

import type { PublishedExercise } from '@icc/domain';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingWork, type Lesson } from '../../../offline';
import type { MarkedAnswer } from '../../../players';
import { goBack, Notice } from '../../../ui';
import { ArchivedNotice } from '../../classes/archived';
import { AskTeacher } from '../../messages/ask-teacher';
import { EarlierTakes } from '../../review/feedback/earlier-takes';
import { TeachersFeedback } from '../../review/feedback/teachers-feedback';
import { DeliveryAction } from '../delivery';
import { LessonGate, pathOf } from '../lesson-gate';
import { sentAttempt, unsentAttempt } from '../standing';
import { Feedback } from './feedback';
import { PracticeView } from './practice-view';
import { usePractice } from './use-practice';

interface ExerciseProps {
  lesson: Lesson;
  exercise: PublishedExercise;
}

/** Only this much of the screen follows an answer on its way to the server. */
function Verdict({ lesson, exercise, marked }: ExerciseProps & { marked: MarkedAnswer }) {
  const unsent = unsentAttempt(exercise, lesson, usePendingWork());
  const isUnsent = unsent.length > 0;
  return (
    <Feedback marked={marked} isUnsent={isUnsent}>
      {isUnsent && <DeliveryAction unsent={unsent} />}
    </Feedback>
  );
}

interface PracticeProps extends ExerciseProps {
  practice: PublishedExercise[];
}

function Practice({ lesson, practice, exercise }: PracticeProps) {
  const { t } = useTranslation('work');
  const { answer, shown, wasNotSaved, change, check, onceSaved } = usePractice(lesson, exercise);
  const { isArchived } = lesson.class;
  const reviewed = sentAttempt(exercise, lesson);

  const notice = isArchived ? (
    <ArchivedNotice />
  ) : (
    wasNotSaved && <Notice tone="wrong" message={t('notSaved')} />
  );
  const number = practice.indexOf(exercise) + 1;
  const next = practice[number];
  const path = pathOf(lesson);

  // Kept the same, so that an answer doesn't draw the header again.
  const close = useCallback(() => onceSaved(() => goBack(path)), [onceSaved, path]);
  const help = useMemo(
    () => <AskTeacher about={lesson} exercise={{ id: exercise.id, number }} />,
    [lesson, exercise.id, number],
  );

  return (
    <PracticeView
      exercise={exercise}
      number={number}
      total={practice.length}
      isReadOnly={isArchived}
      answer={answer}
      marked={shown?.marked ?? null}
      help={help}
      review={
        // It stays in view during another try, until that is sent.
        reviewed &&
        (!shown || shown.take === reviewed.take) && (
          <>
            <TeachersFeedback exercise={exercise} attempt={reviewed} offersRedo={false} />
            <EarlierTakes exercise={exercise} attempt={reviewed} />
          </>
        )
      }
      feedback={shown ? <Verdict {...{ lesson, exercise }} marked={shown.marked} /> : notice}
      onChange={change}
      onCheck={check}
      onContinue={next ? () => onceSaved(() => router.setParams({ exerciseId: next.id })) : close}
      onClose={close}
    />
  );
}

export function ExerciseScreen() {
  const { exerciseId } = useLocalSearchParams<{ exerciseId: string }>();
  return (
    <LessonGate>
      {(lesson) => {
        const practice = lesson.exercises.filter(({ isTest }) => !isTest);
        const exercise = practice.find(({ id }) => id === exerciseId);
        if (!exercise) return <Redirect href={pathOf(lesson)} />;
        return <Practice key={exercise.revisionId} {...{ lesson, practice, exercise }} />;
      }}
    </LessonGate>
  );
}

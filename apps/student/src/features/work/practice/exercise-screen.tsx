import type { PublishedExercise } from '@icc/domain';
import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { usePendingWork, type Lesson } from '../../../offline';
import { goBack, Notice } from '../../../ui';
import { stopMedia } from '../../../ui/media';
import { ArchivedNotice } from '../../classes/archived';
import { AskTeacher } from '../../messages/ask-teacher';
import { EarlierTakes } from '../../review/feedback/earlier-takes';
import { TeachersFeedback } from '../../review/feedback/teachers-feedback';
import { DeliveryAction } from '../delivery';
import { LessonGate, pathOf } from '../lesson-gate';
import { savedAttempt } from '../standing';
import { useWorkInHand } from '../work-in-hand';
import { Feedback } from './feedback';
import { PracticeView } from './practice-view';

interface PracticeProps {
  lesson: Lesson;
  practice: PublishedExercise[];
  exercise: PublishedExercise;
}

function Practice({ lesson, practice, exercise }: PracticeProps) {
  const { t } = useTranslation('work');
  const { drafts, outbox } = useWorkInHand();
  const { revisionId } = exercise;
  const draft = useStore(drafts.state, ({ values }) => values[revisionId]);
  const saved = savedAttempt(exercise, lesson, usePendingWork());
  const { isArchived } = lesson.class;
  const shown = draft && !isArchived ? null : saved;
  const reviewed = lesson.attempts.find((attempt) => attempt.exerciseRevisionId === revisionId);

  const submit = useMutation({
    async mutationFn() {
      await stopMedia();
      const payload = {
        classId: lesson.class.id,
        lessonId: lesson.id,
        exerciseRevisionId: revisionId,
        answer: drafts.get(revisionId)?.answer ?? null,
        take: (saved?.take ?? 0) + 1,
      };
      await outbox.add({ type: 'submitAttempt', payload });
      await drafts.set(revisionId, undefined);
    },
  });

  const notice = isArchived ? (
    <ArchivedNotice />
  ) : (
    submit.isError && <Notice tone="wrong" message={t('notSaved')} />
  );
  const number = practice.indexOf(exercise) + 1;
  const next = practice[number];
  const close = () => goBack(pathOf(lesson));

  return (
    <PracticeView
      exercise={exercise}
      number={number}
      total={practice.length}
      isReadOnly={isArchived}
      answer={draft?.answer ?? null}
      marked={shown?.marked ?? null}
      help={<AskTeacher about={lesson} exercise={{ id: exercise.id, number }} />}
      review={
        // It stays in view during another try, until that is sent.
        reviewed?.take === saved?.take &&
        reviewed && (
          <>
            <TeachersFeedback exercise={exercise} attempt={reviewed} offersRedo={false} />
            <EarlierTakes exercise={exercise} attempt={reviewed} />
          </>
        )
      }
      feedback={
        shown ? (
          <Feedback marked={shown.marked} isUnsent={shown.unsent.length > 0}>
            <DeliveryAction unsent={shown.unsent} />
          </Feedback>
        ) : (
          notice
        )
      }
      onChange={(answer) => void drafts.set(revisionId, { answer })}
      onCheck={() => {
        if (!submit.isPending) submit.mutate();
      }}
      onContinue={next ? () => router.setParams({ exerciseId: next.id }) : close}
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

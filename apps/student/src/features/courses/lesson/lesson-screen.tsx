import { lessonStanding } from '@icc/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePendingWork, type Lesson, type Read } from '../../../offline';
import { OutcomeBadge } from '../../../players';
import { Button, goBack, Notice, SyncTag } from '../../../ui';
import { AskTeacher } from '../../messages/ask-teacher';
import { DeliveryBadge } from '../../work/delivery';
import { ExerciseRow } from '../../work/exercise-row';
import { LessonGate, pathOf } from '../../work/lesson-gate';
import { savedAttempt, testStanding, type SavedAttempt } from '../../work/standing';
import { LessonTest } from './lesson-test';
import { LessonView } from './lesson-view';
import { useViewedBlocks } from './use-viewed-blocks';

function AttemptBadges({ marked: { outcome }, unsent }: SavedAttempt) {
  const { t } = useTranslation('work');
  const forReview = t(unsent.length > 0 ? 'feedback.saved' : 'feedback.awaiting');
  return (
    <>
      <OutcomeBadge outcome={outcome} label={outcome === 'awaiting' ? forReview : undefined} />
      <DeliveryBadge unsent={unsent} />
    </>
  );
}

function OpenLesson({ lesson, read }: { lesson: Lesson; read: Read<Lesson> }) {
  const { t } = useTranslation('lesson');
  const pending = usePendingWork();
  const viewed = useViewedBlocks(lesson);
  const questions = lesson.exercises.filter(({ isTest }) => isTest).length;
  const leave = () => goBack(`/classes/${lesson.class.id}`);

  const { status, percent } = lessonStanding({
    started: true,
    wasCompleted: lesson.isCompleted,
    completedBlocks: viewed.count,
    totalBlocks: lesson.blocks.length,
    hasTest: questions > 0,
    testSubmitted: testStanding(lesson, pending).latestId !== undefined,
  });

  const ending = (
    <>
      <LessonTest lesson={lesson} questions={questions} />
      {status === 'completed' && (
        <Notice tone="right" message={t('completed')}>
          <Button
            label={t('toCourse')}
            onPress={() => router.dismissTo(`/classes/${lesson.class.id}`)}
          />
        </Notice>
      )}
    </>
  );

  return (
    <LessonView
      lesson={lesson}
      percentRead={percent}
      ending={ending}
      floating={<AskTeacher about={lesson} />}
      tag={<SyncTag read={read} />}
      onBack={leave}
      onView={viewed.onView}
      renderExercise={(exercise, number) => {
        const saved = savedAttempt(exercise, lesson, pending);
        return (
          <ExerciseRow
            exercise={exercise}
            number={number}
            isDone={saved !== null}
            onPress={() => router.push(`${pathOf(lesson)}/exercises/${exercise.id}`)}
          >
            {saved && <AttemptBadges {...saved} />}
          </ExerciseRow>
        );
      }}
    />
  );
}

export function LessonScreen() {
  return (
    <LessonGate>
      {(lesson, read) => <OpenLesson key={lesson.id} lesson={lesson} read={read} />}
    </LessonGate>
  );
}

import { useIsMutating } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingWork, type Lesson } from '../../../offline';
import { Button, EmptyState, goBack, Header, LoadingState, Screen } from '../../../ui';
import { useKeepMedia } from '../../media';
import { LessonGate, pathOf } from '../lesson-gate';
import { testStanding } from '../standing';
import { useLoadWork, useSitting } from '../work-in-hand';
import type { Sitting } from './sitting';
import { SittingView } from './sitting-view';
import { TestIntro } from './test-intro';
import { useHandIn } from './use-hand-in';

function OpenTest({ sitting, onClose }: { sitting: Sitting; onClose: () => void }) {
  const { t } = useTranslation(['work', 'common']);
  const { mutate } = useHandIn();
  const isHandingIn = useIsMutating() > 0;
  const send = () => mutate(sitting);
  useKeepMedia(sitting.classId, sitting.exercises);

  if (!sitting.isClosed) return <SittingView sitting={sitting} onSend={send} onClose={onClose} />;
  return (
    <Screen ground="surface" header={<Header onClose={onClose} />}>
      {isHandingIn ? (
        <LoadingState />
      ) : (
        <EmptyState icon={HardDrive} title={t('test.notHandedIn')} message={t('notSaved')}>
          <Button label={t('common:tryAgain')} onPress={send} />
        </EmptyState>
      )}
    </Screen>
  );
}

function UnopenedTest({ lesson }: { lesson: Lesson }) {
  const { triesLeft } = testStanding(lesson, usePendingWork());
  const questions = lesson.exercises.filter(({ isTest }) => isTest).length;
  if (questions === 0 || triesLeft === 0) return <Redirect href={`${pathOf(lesson)}/result`} />;
  return (
    <TestIntro lesson={lesson} facts={{ questions, triesLeft, minutes: lesson.test.minutes }} />
  );
}

export function TestScreen() {
  const { classId, lessonId } = useLocalSearchParams<{ classId: string; lessonId: string }>();
  const isLoaded = useLoadWork();
  const sitting = useSitting(lessonId);
  const path = pathOf({ id: lessonId, class: { id: classId } });

  // Whoever hands the sitting in, the student or the clock, its result comes next.
  const [satId, setSatId] = useState(sitting?.id);
  if (sitting && sitting.id !== satId) setSatId(sitting.id);

  // An open sitting needs no lesson, and so goes on even if the teacher deletes it.
  if (sitting) return isLoaded && <OpenTest sitting={sitting} onClose={() => goBack(path)} />;
  if (satId) return <Redirect href={`${path}/result?sittingId=${satId}`} />;
  return <LessonGate>{(lesson) => <UnopenedTest lesson={lesson} />}</LessonGate>;
}

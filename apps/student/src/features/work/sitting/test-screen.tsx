import { useIsMutating } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingWork, type Lesson } from '../../../offline';
import { Button, EmptyState, goBack, Header, LoadingState, Screen } from '../../../ui';
import { LessonGate, pathOf } from '../lesson-gate';
import { testStanding } from '../standing';
import { useSitting } from '../work-in-hand';
import type { Sitting } from './sitting';
import { SittingView } from './sitting-view';
import { TestIntro } from './test-intro';
import { useHandIn } from './use-hand-in';

function OpenTest({ sitting, onClose }: { sitting: Sitting; onClose: () => void }) {
  const { t } = useTranslation(['work', 'common']);
  const { mutate } = useHandIn();
  const isHandingIn = useIsMutating() > 0;
  const send = () => mutate(sitting);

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

function Test({ lesson }: { lesson: Lesson }) {
  const sitting = useSitting(lesson.id);
  const { triesLeft } = testStanding(lesson, usePendingWork());
  const questions = lesson.exercises.filter(({ isTest }) => isTest).length;
  const path = pathOf(lesson);

  // Whoever hands the sitting in, the student or the clock, its result comes next.
  const [satId, setSatId] = useState(sitting?.id);
  if (sitting && sitting.id !== satId) setSatId(sitting.id);

  if (sitting) return <OpenTest key={sitting.id} sitting={sitting} onClose={() => goBack(path)} />;
  if (satId) return <Redirect href={`${path}/result?sittingId=${satId}`} />;
  if (questions === 0 || triesLeft === 0) return <Redirect href={`${path}/result`} />;
  return (
    <TestIntro lesson={lesson} facts={{ questions, triesLeft, minutes: lesson.test.minutes }} />
  );
}

export function TestScreen() {
  return <LessonGate>{(lesson) => <Test lesson={lesson} />}</LessonGate>;
}

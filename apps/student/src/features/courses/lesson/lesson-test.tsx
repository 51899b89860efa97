import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePendingWork, type Lesson } from '../../../offline';
import { Badge, Button } from '../../../ui';
import { ArchivedNotice } from '../../classes/archived';
import { UnfinishedBadge } from '../../progress/unfinished-badge';
import { DeliveryBadge } from '../../work/delivery';
import { pathOf } from '../../work/lesson-gate';
import { Countdown } from '../../work/sitting/countdown';
import { testStanding, uploadsOf } from '../../work/standing';
import { useSitting } from '../../work/work-in-hand';
import { TestCard } from './test-card';

export function LessonTest({ lesson, questions }: { lesson: Lesson; questions: number }) {
  const { t } = useTranslation(['lesson', 'progress']);
  const pending = usePendingWork();
  const sitting = useSitting(lesson.id);
  const { queued, triesLeft, latestId } = testStanding(lesson, pending);
  const facts = { questions, triesLeft, minutes: lesson.test.minutes };
  const open = (screen: 'test' | 'result') => () => router.push(`${pathOf(lesson)}/${screen}`);

  if (sitting) {
    return (
      <TestCard
        triesLeft={triesLeft}
        questions={sitting.exercises.length}
        minutes={sitting.minutes}
        standing={sitting.minutes !== null && <Countdown sitting={sitting} />}
      >
        <Button label={t('test.resume')} onPress={open('test')} />
      </TestCard>
    );
  }

  if (questions === 0) return null;
  if (!latestId) {
    return (
      <TestCard {...facts}>
        {lesson.class.isArchived ? (
          <ArchivedNotice />
        ) : (
          <Button label={t('test.open')} disabled={triesLeft === 0} onPress={open('test')} />
        )}
      </TestCard>
    );
  }

  const score = queued.length === 0 ? lesson.submission?.score : undefined;
  const standing = (
    <>
      {typeof score?.percent === 'number' && (
        <Badge
          label={t(score.isFinal ? 'progress:score' : 'progress:scoreSoFar', {
            percent: score.percent,
          })}
        />
      )}
      {score && <UnfinishedBadge score={score} />}
      <DeliveryBadge unsent={[...queued, ...uploadsOf(latestId, pending)]} />
    </>
  );

  return (
    <TestCard {...facts} standing={standing}>
      <Button variant="outlined" label={t('test.result')} onPress={open('result')} />
      {triesLeft > 0 && <Button variant="plain" label={t('test.again')} onPress={open('test')} />}
    </TestCard>
  );
}

import { SPACE } from '@icc/theme';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCachedQuery, usePendingWork, useStudent, type Lesson } from '../../../offline';
import {
  ActionBar,
  Button,
  Column,
  goBack,
  Header,
  Notice,
  PendingState,
  Screen,
  useLocalise,
} from '../../../ui';
import { useKeepMedia } from '../../media';
import { LessonGate, pathOf } from '../lesson-gate';
import { testStanding } from '../standing';
import { MarkedAnswers } from './marked-answers';
import { Queued, UploadsNotice } from './on-its-way';
import { ScoreSummary } from './score-summary';

function Corrected({ lesson, submissionId }: { lesson: Lesson; submissionId: string }) {
  const { t } = useTranslation('work', { keyPrefix: 'result' });
  const read = useCachedQuery(useStudent().reads.correctedTest(lesson.class.id, submissionId));
  useKeepMedia(lesson.class.id, read.data);

  const submission = [read.data?.submission, lesson.submission].find(
    (held) => held?.id === submissionId,
  );
  const items = read.data?.items ?? [];
  const isKeyHidden = items.some(
    ({ exercise, attempt }) =>
      exercise.key === null && ['wrong', 'partly'].includes(attempt.outcome),
  );

  const header = (
    <Column style={styles.header}>
      {submission && <ScoreSummary score={submission.score} unscored={t('submitted')} />}
      {submission?.isSurplus && <Notice message={t('surplus')} />}
      {isKeyHidden && <Notice message={t('keyHidden')} />}
      <UploadsNotice workId={submissionId} />
    </Column>
  );

  return <MarkedAnswers items={items} header={header} placeholder={<PendingState read={read} />} />;
}

function Result({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation('work');
  const localise = useLocalise();
  const { queued, triesLeft, latestId } = testStanding(lesson, usePendingWork());
  const { sittingId = latestId } = useLocalSearchParams<{ sittingId?: string }>();
  const path = pathOf(lesson);
  if (!sittingId) return <Redirect href={path} />;

  const unsent = queued.filter(({ id }) => id === sittingId);
  const tryAgain = triesLeft > 0 && (
    <Button
      variant="outlined"
      label={t('result.retake')}
      onPress={() => router.replace(`${path}/test`)}
    />
  );

  return (
    <Screen
      ground="surface"
      scroll={unsent.length > 0}
      header={<Header title={localise(lesson.title)} onBack={() => goBack(path)} />}
      footer={
        <ActionBar start={tryAgain}>
          <Button
            label={t('result.done')}
            onPress={() => router.dismissTo(`/classes/${lesson.class.id}`)}
          />
        </ActionBar>
      }
    >
      {unsent.length > 0 ? (
        <Queued title={t('result.saved')} unsent={unsent} />
      ) : (
        <Corrected lesson={lesson} submissionId={sittingId} />
      )}
    </Screen>
  );
}

export function ResultScreen() {
  return <LessonGate>{(lesson) => <Result lesson={lesson} />}</LessonGate>;
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
});

import { SPACE } from '@icc/theme';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useCachedQuery,
  usePendingWork,
  useStudent,
  type Lesson,
  type PendingWrite,
} from '../../../offline';
import {
  Button,
  Column,
  EmptyState,
  goBack,
  Header,
  Notice,
  PendingState,
  Screen,
  useLocalise,
} from '../../../ui';
import { ActionBar } from '../../../players';
import { useKeepMedia } from '../../media';
import { DeliveryAction, isHeldUp } from '../delivery';
import { LessonGate, pathOf } from '../lesson-gate';
import { testStanding, uploadsOf } from '../standing';
import { MarkedAnswers } from './marked-answers';
import { ScoreSummary } from './score-summary';

function Queued({ unsent }: { unsent: PendingWrite[] }) {
  const { t } = useTranslation('work', { keyPrefix: 'result' });
  const held = unsent.some(({ status }) => status === 'refused') ? 'refused' : 'queued';
  return (
    <EmptyState
      icon={CloudUpload}
      title={t('saved')}
      message={t(isHeldUp(unsent) ? held : 'sending')}
    >
      <View style={styles.centred}>
        <DeliveryAction unsent={unsent} />
      </View>
    </EmptyState>
  );
}

function Corrected({ lesson, submissionId }: { lesson: Lesson; submissionId: string }) {
  const { t } = useTranslation('work', { keyPrefix: 'result' });
  const read = useCachedQuery(useStudent().reads.correctedTest(lesson.class.id, submissionId));
  const uploads = uploadsOf(submissionId, usePendingWork());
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
      {submission && <ScoreSummary score={submission.score} />}
      {submission?.isSurplus && <Notice message={t('surplus')} />}
      {isKeyHidden && <Notice message={t('keyHidden')} />}
      {uploads.length > 0 && (
        <Notice icon={CloudUpload} message={t('uploading')}>
          <DeliveryAction unsent={uploads} />
        </Notice>
      )}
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
        <Queued unsent={unsent} />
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
  centred: { alignItems: 'center' },
});

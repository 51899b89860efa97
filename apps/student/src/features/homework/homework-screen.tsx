import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCachedQuery, usePendingWork, useStudent } from '../../offline';
import { goBack, Header, PendingState, Screen, SyncTag } from '../../ui';
import { ArchivedNotice } from '../classes/archived';
import { useKeepMedia } from '../media';
import { AskTeacher } from '../messages/ask-teacher';
import { Queued } from '../work/result/on-its-way';
import { useLoadWork, useSitting } from '../work/work-in-hand';
import { Brief } from './brief';
import { CorrectedHomework } from './corrected-homework';
import { OpenHomework } from './open-homework';
import { queuedHandIns } from './pending';

export function HomeworkScreen() {
  const { t } = useTranslation('homework');
  const { classId, homeworkId } = useLocalSearchParams<{ classId: string; homeworkId: string }>();
  const read = useCachedQuery(useStudent().reads.homework(classId, homeworkId));
  const { data: homework } = read;
  const queued = queuedHandIns(homeworkId, usePendingWork());
  const isWorkLoaded = useLoadWork();
  const isBegun = useSitting(homeworkId) !== undefined;
  useKeepMedia(classId, homework);

  const tools = (
    <>
      <SyncTag read={read} />
      {homework && <AskTeacher about={homework} />}
    </>
  );
  const header = <Header title={t('one')} end={tools} onBack={() => goBack('/homework')} />;

  if (homework?.handIn) {
    return (
      <Screen ground="surface" header={header} scroll={false}>
        <CorrectedHomework homework={homework} handIn={homework.handIn} />
      </Screen>
    );
  }
  // What was begun before the class was archived can still be finished.
  if (homework?.class.isArchived && isWorkLoaded && !isBegun && queued.length === 0) {
    return (
      <Screen ground="surface" header={header}>
        <Brief homework={homework} />
        <ArchivedNotice />
      </Screen>
    );
  }
  if (homework && isWorkLoaded && queued.length === 0) {
    return <OpenHomework homework={homework} header={header} />;
  }
  return (
    <Screen ground="surface" header={header}>
      {queued.length > 0 ? (
        <Queued title={t('saved')} unsent={queued} />
      ) : (
        <PendingState read={read} />
      )}
    </Screen>
  );
}

import type { JoinedClass } from '@icc/api';
import { SPACE } from '@icc/theme';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  countCompleted,
  useCachedQuery,
  usePendingWork,
  useStudent,
  withPendingWork,
  type ShownLesson,
} from '../../offline';
import { Column, EmptyState, PageTitle, SyncTag, TabList } from '../../ui';
import { ClassLook } from '../classes/class-look';
import { ClassName } from '../classes/class-name';
import { JoinButton } from '../classes/join-button';
import { CorrectionsButton } from '../review/new-corrections';
import { Completion } from './completion';
import { ProgressRow } from './progress-row';

type Row = { joined: JoinedClass } & (
  { type: 'class'; lessons: ShownLesson[] } | { type: 'lesson'; lesson: ShownLesson }
);

const keyOf = (row: Row) => row.joined.id + (row.type === 'lesson' ? row.lesson.id : '');

const renderRow = ({ item: row }: { item: Row }) => (
  <ClassLook of={row.joined}>
    <Column>
      {row.type === 'lesson' ? (
        <ProgressRow classId={row.joined.id} lesson={row.lesson} />
      ) : (
        <View style={styles.summary}>
          <ClassName joined={row.joined} isHeading />
          <Completion completed={countCompleted(row.lessons)} total={row.lessons.length} />
        </View>
      )}
    </Column>
  </ClassLook>
);

export function ProgressScreen() {
  const { t } = useTranslation('progress');
  const progress = useCachedQuery(useStudent().reads.progress());
  const pending = usePendingWork();

  const rows = progress.data?.classes.flatMap((joined): Row[] => {
    const lessons = joined.lessons.map((lesson) => withPendingWork(lesson, pending));
    const lessonRows = lessons.map((lesson): Row => ({ type: 'lesson', joined, lesson }));
    return [{ type: 'class', joined, lessons }, ...lessonRows];
  });

  return (
    <TabList
      read={progress}
      title={<PageTitle title={t('title')} tag={<SyncTag read={progress} />} />}
      note={t('private')}
      opening={<CorrectionsButton />}
      empty={
        <EmptyState icon={Sprout} title={t('empty.title')} message={t('empty.message')}>
          <JoinButton />
        </EmptyState>
      }
      data={rows}
      keyExtractor={keyOf}
      getItemType={({ type }) => type}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.md, paddingVertical: SPACE.lg },
});

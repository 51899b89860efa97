import type { JoinedClass } from '@icc/api';
import { SPACE } from '@icc/theme';
import { router } from 'expo-router';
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
import {
  Button,
  Column,
  EmptyState,
  List,
  PageTitle,
  PendingState,
  Screen,
  SyncTag,
  Text,
} from '../../ui';
import { ClassLook } from '../classes/class-look';
import { ClassName } from '../classes/class-name';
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
  const { t } = useTranslation(['progress', 'classes']);
  const progress = useCachedQuery(useStudent().reads.progress());
  const pending = usePendingWork();
  const title = <PageTitle title={t('title')} tag={<SyncTag read={progress} />} />;

  const rows = progress.data?.classes.flatMap((joined): Row[] => {
    const lessons = joined.lessons.map((lesson) => withPendingWork(lesson, pending));
    const lessonRows = lessons.map((lesson): Row => ({ type: 'lesson', joined, lesson }));
    return [{ type: 'class', joined, lessons }, ...lessonRows];
  });

  if (!rows?.length) {
    return (
      <Screen>
        {title}
        {rows ? (
          <EmptyState icon={Sprout} title={t('empty.title')} message={t('empty.message')}>
            <Button label={t('classes:enterCode')} onPress={() => router.push('/join')} />
          </EmptyState>
        ) : (
          <PendingState read={progress} />
        )}
      </Screen>
    );
  }

  return (
    <Screen scroll={false}>
      <List
        data={rows}
        keyExtractor={keyOf}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        onRefresh={progress.refetch}
        ListHeaderComponent={
          <Column style={styles.title}>
            {title}
            <Text variant="caption" tone="muted">
              {t('private')}
            </Text>
            <CorrectionsButton />
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { gap: SPACE.xs, paddingTop: SPACE.md },
  summary: { gap: SPACE.md, paddingVertical: SPACE.lg },
});

import { SPACE } from '@icc/theme';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePendingWork } from '../../offline';
import { Column, EmptyState, PageTitle, SyncTag, TabList, Text } from '../../ui';
import { ClassLook } from '../classes/class-look';
import { JoinButton } from '../classes/join-button';
import { HomeworkRow } from './homework-row';
import { byDueTime, queuedHandIns } from './pending';
import { useHomeworkList } from './use-homework-list';

export function HomeworkListScreen() {
  const { t } = useTranslation('homework');
  const { read, homework, loadMore } = useHomeworkList();
  const pending = usePendingWork();
  const classes = read.data?.classes ?? [];

  const own = homework.filter(({ classId }) => classes.some(({ id }) => id === classId));
  const done = own.filter(({ id, handIn }) => handIn ?? queuedHandIns(id, pending).length > 0);
  const toDo = own.filter((row) => !done.includes(row)).sort(byDueTime);
  const section = (heading: string, rows: typeof own) =>
    rows.length > 0 ? [heading, ...rows] : [];

  return (
    <TabList
      read={read}
      title={<PageTitle title={t('title')} tag={<SyncTag read={read} />} />}
      note={toDo.length === 0 ? t('allDone') : undefined}
      empty={
        <EmptyState icon={NotebookPen} title={t('empty.title')} message={t('empty.message')}>
          {classes.length === 0 && <JoinButton />}
        </EmptyState>
      }
      data={[...section(t('toDo'), toDo), ...section(t('handedIn'), done)]}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) => {
        if (typeof item === 'string') {
          return (
            <Column style={styles.heading}>
              <Text role="heading" variant="heading">
                {item}
              </Text>
            </Column>
          );
        }
        const joined = classes.find(({ id }) => id === item.classId);
        return (
          <ClassLook of={joined}>
            <Column>
              <HomeworkRow
                homework={item}
                className={classes.length > 1 ? joined?.name : undefined}
              />
            </Column>
          </ClassLook>
        );
      }}
      onEndReached={loadMore}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACE.md, paddingBottom: 12 } });

import { useInfiniteQuery } from '@tanstack/react-query';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { correctionsAfter, useCachedQuery, usePendingWork, useStudent } from '../../offline';
import {
  Column,
  EmptyState,
  goBack,
  Header,
  List,
  MorePages,
  PendingState,
  Screen,
  SyncTag,
} from '../../ui';
import { ClassLook } from '../classes/class-look';
import { homeRead } from '../classes/membership';
import { CorrectionLink } from './correction-link';

/** The newest page is kept on the device. Older ones are fetched when asked for. */
export function CorrectionsScreen() {
  const { t } = useTranslation('review');
  const student = useStudent();
  const classes = useCachedQuery(homeRead(student), { passive: true }).data?.classes;
  const newest = useCachedQuery(student.reads.corrections());
  const next = newest.data?.next ?? undefined;
  const older = useInfiniteQuery({ ...student.reads.olderCorrections(next), enabled: false });

  const classOf = (classId: string) => classes?.find(({ id }) => id === classId);
  const pages = newest.data ? [newest.data, ...(older.data?.pages ?? [])] : [];
  const held = pages.flatMap(({ corrections }) => corrections);
  const rows = correctionsAfter(held, usePendingWork()).filter(
    ({ classId }) => !classes || classOf(classId),
  );

  return (
    <Screen
      scroll={rows.length === 0}
      header={
        <Header title={t('title')} onBack={() => goBack('/')} end={<SyncTag read={newest} />} />
      }
    >
      {!newest.data && <PendingState read={newest} />}
      {newest.data && rows.length === 0 && (
        <EmptyState icon={PenLine} title={t('empty')} message={t('emptyHelp')} />
      )}
      {rows.length > 0 && (
        <List
          data={rows}
          keyExtractor={({ feedbackId }) => feedbackId}
          renderItem={({ item: row }) => (
            <ClassLook of={classOf(row.classId)}>
              <Column>
                <CorrectionLink row={row} />
              </Column>
            </ClassLook>
          )}
          onRefresh={newest.refetch}
          style={styles.list}
          ListFooterComponent={
            <MorePages label={t('older')} hasSecond={next !== undefined} later={older} />
          }
        />
      )}
    </Screen>
  );
}

// The first row's hairline lies on the header's.
const styles = StyleSheet.create({ list: { marginTop: -1 } });

import { SPACE } from '@icc/theme';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCachedQuery, useStudent } from '../../../offline';
import {
  Column,
  goBack,
  Header,
  List,
  MorePages,
  PendingState,
  Screen,
  SyncTag,
  Text,
} from '../../../ui';
import { useKeepMedia } from '../../media';
import { JuzGrid } from './juz-grid';
import { StateBadges, tally } from './states';
import { WordRow } from './word-row';

export function MapScreen() {
  const { t } = useTranslation('hifz');
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const { reads } = useStudent();
  const read = useCachedQuery(reads.hifzMap(classId));
  const next = read.data?.next ?? undefined;
  const further = useInfiniteQuery({ ...reads.furtherWords(classId, next), enabled: false });
  useKeepMedia(classId, read.data?.words);

  const header = (
    <Header title={t('map.title')} onBack={() => goBack('/')} end={<SyncTag read={read} />} />
  );
  if (!read.data) {
    return (
      <Screen ground="surface" header={header}>
        <PendingState read={read} />
      </Screen>
    );
  }

  const suras = read.data.map.flat();
  const words = [read.data, ...(further.data?.pages ?? [])].flatMap((page) => page.words);
  const opening = (
    <Column style={styles.opening}>
      <View style={styles.summary}>
        <Text variant="title">{t('map.known', { count: tally(suras).known })}</Text>
        <StateBadges suras={suras} />
      </View>
      <JuzGrid map={read.data.map} />
      <View>
        <Text role="heading" variant="heading">
          {t('map.words')}
        </Text>
        <Text variant="caption" tone="muted">
          {t(words.length > 0 ? 'map.wordsHelp' : 'map.noWords')}
        </Text>
      </View>
    </Column>
  );

  return (
    <Screen ground="surface" scroll={false} header={header}>
      <List
        data={words}
        keyExtractor={({ key }) => String(key)}
        renderItem={({ item }) => <WordRow watched={item} />}
        onRefresh={read.refetch}
        ListHeaderComponent={opening}
        ListFooterComponent={
          <MorePages label={t('map.more')} hasSecond={next !== undefined} later={further} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  opening: { gap: 20, paddingTop: SPACE.md, paddingBottom: 12 },
  summary: { gap: SPACE.sm },
});

import { SPACE } from '@icc/theme';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCachedQuery, useStudent } from '../../offline';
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
import { ThreadRow, type Thread } from './thread-row';

const renderThread = ({ item }: { item: Thread }) => (
  <Column>
    <ClassLook of={item}>
      <ThreadRow thread={item} />
    </ClassLook>
  </Column>
);

export function ThreadsScreen() {
  const { t } = useTranslation(['messages', 'classes']);
  const read = useCachedQuery(useStudent().reads.threads());
  const title = <PageTitle title={t('title')} tag={<SyncTag read={read} />} />;

  if (!read.data?.classes.length) {
    return (
      <Screen>
        {title}
        {read.data ? (
          <EmptyState icon={MessageCircle} title={t('empty.title')} message={t('empty.message')}>
            <Button label={t('classes:enterCode')} onPress={() => router.push('/join')} />
          </EmptyState>
        ) : (
          <PendingState read={read} />
        )}
      </Screen>
    );
  }

  return (
    <Screen scroll={false}>
      <List
        data={read.data.classes}
        keyExtractor={({ id }) => id}
        renderItem={renderThread}
        onRefresh={read.refetch}
        ListHeaderComponent={
          <Column style={styles.title}>
            {title}
            <Text variant="caption" tone="muted">
              {t('private')}
            </Text>
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { gap: SPACE.xs, paddingVertical: SPACE.md } });

import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useCachedQuery, useStudent } from '../../offline';
import { Column, EmptyState, PageTitle, SyncTag, TabList } from '../../ui';
import { ClassLook } from '../classes/class-look';
import { JoinButton } from '../classes/join-button';
import { ThreadRow, type Thread } from './thread-row';

const renderThread = ({ item }: { item: Thread }) => (
  <Column>
    <ClassLook of={item}>
      <ThreadRow thread={item} />
    </ClassLook>
  </Column>
);

export function ThreadsScreen() {
  const { t } = useTranslation('messages');
  const read = useCachedQuery(useStudent().reads.threads());

  return (
    <TabList
      read={read}
      title={<PageTitle title={t('title')} tag={<SyncTag read={read} />} />}
      note={t('private')}
      empty={
        <EmptyState icon={MessageCircle} title={t('empty.title')} message={t('empty.message')}>
          <JoinButton />
        </EmptyState>
      }
      data={read.data?.classes}
      keyExtractor={({ id }) => id}
      renderItem={renderThread}
    />
  );
}

import { SPACE } from '@icc/theme';
import type { FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCachedQuery, usePendingWork, useStudent } from '../../offline';
import { fetchOlder, threadRead } from '../../offline/thread';
import {
  Button,
  EmptyState,
  goBack,
  Header,
  List,
  PendingState,
  Screen,
  showToast,
  SyncTag,
} from '../../ui';
import { useFailureMessage } from '../../ui/form';
import { ArchivedNotice } from '../classes/archived';
import { ClassName } from '../classes/class-name';
import { useJoinedClass } from '../classes/use-joined-class';
import { useKeepMedia } from '../media';
import { Bubble } from './bubble';
import { Composer } from './composer';
import { linesOf, type Line } from './lines';
import { useMarkRead } from './unread';
import { unsentQuestions } from './use-question';
import { useTimes } from './use-times';

const FROM_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

function Earlier({ classId }: { classId: string }) {
  const { t } = useTranslation('messages');
  const student = useStudent();
  const describe = useFailureMessage();
  const { mutate, isPending } = useMutation({
    mutationFn: () => fetchOlder(student, classId),
    onError: (error) => showToast(describe(error), 'wrong'),
  });
  return (
    <Button variant="plain" label={t('earlier')} isBusy={isPending} onPress={() => mutate()} />
  );
}

export function ThreadScreen() {
  const { t } = useTranslation('messages');
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const joined = useJoinedClass(classId);
  const read = useCachedQuery(threadRead(useStudent(), classId));
  const messages = read.data?.messages;
  const pending = usePendingWork();
  const times = useTimes();
  const list = useRef<FlashListRef<Line>>(null);
  const lines = useMemo(
    () => linesOf(messages ?? [], unsentQuestions(pending, classId)),
    [messages, pending, classId],
  );
  useKeepMedia(classId, messages);
  useMarkRead(classId, messages?.find(({ kind }) => kind !== 'question')?.id, read.isOffline);

  const header = (
    <Header isRuled onBack={() => goBack('/messages')} end={<SyncTag read={read} />}>
      {joined && <ClassName joined={joined} />}
    </Header>
  );
  const blank = messages ? (
    <EmptyState icon={MessageCircle} title={t('start')} message={t('private')} />
  ) : (
    <PendingState read={read} />
  );
  const composer = <Composer classId={classId} onAsked={() => list.current?.scrollToEnd()} />;

  return (
    <Screen
      scroll={lines.length === 0}
      header={header}
      footer={joined && (joined.isArchived ? <ArchivedNotice /> : composer)}
    >
      {lines.length > 0 ? (
        <List
          ref={list}
          data={lines}
          keyExtractor={({ id }) => id}
          getItemType={({ kind }) => kind}
          renderItem={({ item }) => <Bubble line={item} classId={classId} times={times} />}
          maintainVisibleContentPosition={FROM_THE_END}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.lines}
          ListHeaderComponent={read.data?.hasOlder ? <Earlier classId={classId} /> : null}
        />
      ) : (
        blank
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ lines: { paddingVertical: SPACE.sm } });

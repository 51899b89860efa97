import type { Outputs } from '@icc/api';
import { shownCount } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePendingWork } from '../../offline';
import { CountBadge, TappableRow, Text, useIsCramped, useLocalise } from '../../ui';
import { Logo } from '../institute/logo';
import { DeliveryBadge } from '../work/delivery';
import { lineOfUnsent } from './lines';
import { unsentQuestions } from './use-question';
import { useTimes } from './use-times';

export type Thread = Outputs['messages']['threads']['classes'][number];

export function ThreadRow({ thread }: { thread: Thread }) {
  const { id, name, unread } = thread;
  const { t } = useTranslation('messages');
  const times = useTimes();
  const isCramped = useIsCramped();
  const title = useLocalise()(thread.course.title);
  const unsent = unsentQuestions(usePendingWork(), id);
  const latest = unsent.map(lineOfUnsent).at(-1) ?? thread.latest;
  const words = latest ? latest.body.replace(/\s+/g, ' ') || t('voice') : t('start');
  const gist = latest?.kind === 'question' ? t('you', { words }) : words;

  return (
    <TappableRow
      label={
        unread > 0
          ? `${title}, ${name}, ${t('unread', { unread: shownCount(unread) })}, ${gist}`
          : undefined
      }
      onPress={() => router.push(`/classes/${id}/messages`)}
      ornament={<Logo institute={thread.institute} size={44} />}
      end={null}
      style={styles.row}
    >
      <View style={!isCramped && styles.line}>
        <Text variant="label" style={!isCramped && styles.words}>
          {title}
        </Text>
        {latest && (
          <Text variant="caption" size={13} tone="muted">
            {times.brief(latest.sentAt)}
          </Text>
        )}
      </View>
      <Text variant="caption" size={13} tone="muted">
        {name}
      </Text>
      <View style={styles.line}>
        <Text size={15} tone={unread ? 'text' : 'muted'} numberOfLines={2} style={styles.words}>
          {gist}
        </Text>
        <CountBadge count={unread} />
      </View>
      <DeliveryBadge unsent={unsent} />
    </TappableRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: SPACE.md },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});

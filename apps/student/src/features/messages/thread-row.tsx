import type { Outputs } from '@icc/api';
import { shownCount } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePendingWork } from '../../offline';
import { CountBadge, makeStyles, Tappable, Text, useLocalise } from '../../ui';
import { Logo } from '../institute/logo';
import { DeliveryBadge } from '../work/delivery';
import { lineOfUnsent } from './lines';
import { unsentQuestions } from './use-question';
import { useTimes } from './use-times';

export type Thread = Outputs['messages']['threads']['classes'][number];

export function ThreadRow({ thread }: { thread: Thread }) {
  const { id, name, unread } = thread;
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const times = useTimes();
  const title = useLocalise()(thread.course.title);
  const unsent = unsentQuestions(usePendingWork(), id);
  const latest = unsent.map(lineOfUnsent).at(-1) ?? thread.latest;
  const words = latest ? latest.body.replace(/\s+/g, ' ') || t('voice') : t('start');
  const gist = latest?.kind === 'question' ? t('you', { words }) : words;

  return (
    <Tappable
      role="link"
      label={
        unread > 0
          ? `${title}, ${name}, ${t('unread', { unread: shownCount(unread) })}, ${gist}`
          : undefined
      }
      onPress={() => router.push(`/classes/${id}/messages`)}
      style={styles.row}
    >
      <Logo institute={thread.institute} size={44} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="label" style={styles.words}>
            {title}
          </Text>
          <Text variant="caption" size={13} tone="muted">
            {latest && times.brief(latest.sentAt)}
          </Text>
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
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    gap: 12,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
}));

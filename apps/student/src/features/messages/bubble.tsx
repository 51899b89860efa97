import { RADIUS, SIZE, SPACE } from '@icc/theme';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Icon, makeStyles, Tappable, Text } from '../../ui';
import { AudioPlayer } from '../../ui/media';
import { DeliveryAction } from '../work/delivery';
import type { Line } from './lines';
import { TagLine, type Tag } from './tag-line';
import type { Times } from './use-times';

function openTag(classId: string, { type, id, exercise }: Tag) {
  const path = `/classes/${classId}/${type === 'lesson' ? 'lessons' : 'homework'}/${id}`;
  router.push(exercise ? `${path}/exercises/${exercise.id}` : path);
}

export function Bubble({ line, classId, times }: { line: Line; classId: string; times: Times }) {
  const { kind, body, voice, tag, sentAt, unsent } = line;
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const name = line.teacherName ?? t('teacher');
  const tone = kind === 'announcement' ? 'secondary' : 'primary';

  return (
    <Column style={styles.row}>
      {line.opensDay && (
        <Text variant="caption" size={13} tone="muted" align="center" style={styles.day}>
          {times.day(sentAt)}
        </Text>
      )}
      <View style={[styles.bubble, voice && styles.spoken, styles[kind]]}>
        {kind !== 'question' && (
          <View style={styles.line}>
            {kind === 'announcement' && <Icon icon={Megaphone} size={16} tone={tone} />}
            <Text variant="caption" size={13} bold tone={tone} style={styles.name}>
              {kind === 'announcement' ? t('toClass', { name }) : name}
            </Text>
          </View>
        )}
        {tag && (
          <Tappable role="link" onPress={() => openTag(classId, tag)} style={styles.tag}>
            <TagLine tag={tag} />
          </Tappable>
        )}
        {voice && <AudioPlayer key={voice.mediaId} audio={voice} label={t('voice')} />}
        {body !== '' && (
          <Text selectable direction="auto">
            {body}
          </Text>
        )}
        <View style={[styles.line, styles.foot]}>
          <Text variant="caption" size={12} tone="muted">
            {times.clock(sentAt)}
          </Text>
          {kind === 'question' && <Icon icon={unsent ? Clock : Check} size={14} tone="muted" />}
        </View>
      </View>
      {unsent && (
        <View style={styles.foot}>
          <DeliveryAction unsent={[unsent]} />
        </View>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: { gap: SPACE.xs, paddingVertical: SPACE.xs },
  day: { paddingVertical: SPACE.sm },
  bubble: {
    gap: SPACE.xs,
    maxWidth: '86%',
    paddingHorizontal: 12,
    paddingTop: 10,
    paddingBottom: 6,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS.md + SPACE.xs,
  },
  spoken: { minWidth: 260 },
  question: {
    alignSelf: 'flex-end',
    borderBottomEndRadius: SPACE.xs,
    backgroundColor: colours.primary.tint,
  },
  reply: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: SPACE.xs,
    backgroundColor: colours.surface,
  },
  announcement: { maxWidth: '100%', backgroundColor: colours.secondary.tint },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  tag: {
    justifyContent: 'center',
    minHeight: SIZE.target,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colours.surface,
  },
  foot: { alignSelf: 'flex-end' },
}));

import type { Room } from '@icc/live';
import { RADIUS, SIZE, SPACE } from '@icc/theme';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';
import { initialOf, Khatam, makeStyles, MostTextScale, PINNED_TEXT_SCALE, Text } from '../../../ui';

/** Stands where the teacher's picture would be. */
function Portrait({ name }: { name: string | undefined }) {
  const { t } = useTranslation('live');
  const styles = useStyles();
  return (
    <View role="status" style={styles.portrait}>
      <View aria-hidden>
        {name ? (
          <Khatam size={72} label={initialOf(name)} />
        ) : (
          <Khatam size={72} tone="muted" icon={Hourglass} />
        )}
      </View>
      <Text variant="label" align="center">
        {name ?? t('teacherAway')}
      </Text>
    </View>
  );
}

export function Stage({ room, style, children }: ViewProps & { room: Room }) {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const { call, snapshot, isAudioOnly } = useStore(room.store);
  const pictures = snapshot?.feeds.filter(({ hasVideo }) => hasVideo && !isAudioOnly) ?? [];
  const main = pictures.find(({ source }) => source === 'screen') ?? pictures[0];
  const inset = pictures.find((feed) => feed !== main);

  return (
    <MostTextScale value={PINNED_TEXT_SCALE}>
      <View role="region" aria-label={t('room')} style={[styles.stage, style]}>
        {call && main ? (
          <View style={StyleSheet.absoluteFill}>
            <call.View feed={main} fit="contain" />
          </View>
        ) : (
          snapshot && <Portrait name={snapshot.teachers[0]} />
        )}
        {call && inset && (
          <View style={styles.inset}>
            <call.View feed={inset} fit="cover" />
          </View>
        )}
        {children}
      </View>
    </MostTextScale>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  stage: { justifyContent: 'center', overflow: 'hidden', backgroundColor: colours.background },
  portrait: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.md },
  inset: {
    position: 'absolute',
    // Under the bar, since the controls take the bottom of a screen on its side.
    top: SIZE.target + SPACE.md,
    end: SPACE.sm,
    width: '24%',
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS.sm,
  },
}));

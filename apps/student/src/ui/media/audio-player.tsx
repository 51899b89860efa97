import type { AudioRef } from '@icc/domain';
import { RADIUS, SPACE } from '@icc/theme';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Repeat from 'lucide-react-native/icons/repeat';
import Turtle from 'lucide-react-native/icons/turtle';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../notice';
import { makeStyles } from '../theme';
import { KeepAwake } from './keep-awake';
import { useMediaSource } from './media-source';
import { dismiss, pause, play, seek, setSlow } from './playback';
import { RoundButton } from './round-button';
import { SeekBar } from './seek-bar';
import { ToggleChip } from './toggle-chip';
import { changeTrack, useTrack } from './tracks';
import { PauseIcon, PlayIcon } from './transport-icons';

interface AudioPlayerProps {
  audio: AudioRef;
  /** Tells it from the other players on the screen. */
  label?: string;
  /** Adds "Repeat" and "Slow". */
  practice?: boolean;
}

export function AudioPlayer({ audio: { mediaId, durationMs }, label, practice }: AudioPlayerProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const source = useMediaSource();
  const { status, positionMs, problem, isLooping, isSlow } = useTrack(mediaId, (track) => track);
  const isPlaying = status !== 'paused';
  useEffect(() => () => dismiss(mediaId), [mediaId]);

  return (
    <View role="group" aria-label={label} style={styles.player}>
      {isPlaying && <KeepAwake />}
      <View style={styles.transport}>
        <RoundButton
          label={t(isPlaying ? 'pause' : 'play')}
          icon={isPlaying ? PauseIcon : PlayIcon}
          variant={isPlaying ? 'filled' : 'tinted'}
          isLoading={status === 'loading'}
          onPress={() => (isPlaying ? pause(mediaId) : play(mediaId, source))}
        />
        <SeekBar
          positionMs={positionMs}
          durationMs={durationMs}
          onSeek={(toMs) => seek(mediaId, toMs)}
        />
      </View>
      {problem && (
        <View style={styles.problem}>
          <Notice
            message={t(`problem.${problem}.audio`)}
            icon={problem === 'offline' ? CloudOff : undefined}
          />
        </View>
      )}
      {practice && (
        <View style={styles.options}>
          <ToggleChip
            label={t('loop')}
            icon={Repeat}
            isOn={isLooping}
            onChange={(isOn) => changeTrack(mediaId, { isLooping: isOn })}
          />
          <ToggleChip
            label={t('slow')}
            icon={Turtle}
            isOn={isSlow}
            onChange={(isOn) => setSlow(mediaId, isOn)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  player: {
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS.md,
    backgroundColor: colours.surface,
  },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: SPACE.sm,
    paddingEnd: SPACE.md,
  },
  problem: { padding: SPACE.sm, paddingTop: 0 },
  options: {
    flexDirection: 'row',
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
}));

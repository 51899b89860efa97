import type { VideoRef } from '@icc/domain';
import { RADIUS, SIZE, SPACE } from '@icc/theme';
import { useVideoPlayer, VideoView } from 'expo-video';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text';
import { makeStyles } from '../theme';
import { useAnnouncement } from '../use-announcement';
import { clockLength } from './clock-time';
import { fitted } from './fitted';
import { problemOf, useMediaSource, type MediaProblem } from './media-source';
import { RoundButton } from './round-button';
import { PlayIcon } from './transport-icons';
import { watchVideo, type Viewing } from './watch-video';

/** The platform's own controls bring seeking, full screen and their screen-reader support. */
function Showing({ viewing }: { viewing: Viewing }) {
  const styles = useStyles();
  const player = useVideoPlayer(viewing.address);
  useEffect(() => watchVideo(player, viewing), [player, viewing]);
  return (
    <VideoView
      player={player}
      playsInline
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      // Android's default surface is neither clipped to corners nor moved with a screen.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

interface VideoPlayerProps {
  video: VideoRef;
  label?: string;
}

interface Poster {
  fromMs: number;
  isLoading?: boolean;
  problem?: MediaProblem;
}

function OneVideo({ video, label }: VideoPlayerProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const source = useMediaSource();
  const [stage, setStage] = useState<Poster | Viewing>({ fromMs: 0 });
  const message = 'problem' in stage && stage.problem ? t(`problem.${stage.problem}.video`) : '';
  useAnnouncement(message);

  function open() {
    const { fromMs } = stage;
    const locate = (failedAddress?: string) => source.locate(video.mediaId, failedAddress);
    const onProblem = (problem: MediaProblem, atMs: number) => setStage({ problem, fromMs: atMs });
    setStage({ fromMs, isLoading: true });
    locate().then(
      (address) => setStage({ address, fromMs, locate, onProblem }),
      (error: unknown) => onProblem(problemOf(error), fromMs),
    );
  }

  return (
    <View role="group" aria-label={label} style={[styles.frame, fitted(video)]}>
      {'address' in stage ? (
        <Showing viewing={stage} />
      ) : (
        <View style={styles.poster}>
          <RoundButton
            label={t('playVideo')}
            icon={message ? RotateCw : PlayIcon}
            variant="filled"
            size={message ? SIZE.target : SIZE.recordButton}
            isLoading={stage.isLoading === true}
            onPress={stage.isLoading ? undefined : open}
          />
          <Text role="status" variant="caption" align="center">
            {message || clockLength(video.durationMs)}
          </Text>
        </View>
      )}
    </View>
  );
}

/** It holds no player until it is tapped, since a cheap phone has few decoders. */
export function VideoPlayer(props: VideoPlayerProps) {
  return <OneVideo key={props.video.mediaId} {...props} />;
}

const useStyles = makeStyles(({ colours }) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.md, backgroundColor: colours.primary.tint },
  video: { width: '100%', height: '100%', backgroundColor: 'black' },
  poster: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
  },
}));

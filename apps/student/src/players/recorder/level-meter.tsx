import { LIMITS } from '@icc/domain';
import { RADIUS, SPACE } from '@icc/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { makeStyles, Text, useDirection, useTheme } from '../../ui';
import { clockTime } from '../../ui/media';
import type { RecorderMachine } from './recorder-machine';

const HEIGHT = 40;
const BAR = 3;
const PITCH = 6;
const QUIETEST_DECIBELS = -55;
const WARNING_MS = 15_000;

const loudness = (decibels = -Infinity) =>
  Math.min(Math.max(1 - decibels / QUIETEST_DECIBELS, 0), 1) ** 2;

/** The last few seconds as bars, with the newest beside the clock. */
export function LevelMeter({ recorder }: { recorder: RecorderMachine }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { colours } = useTheme();
  const isRtl = useDirection() === 'rtl';
  const [width, setWidth] = useState(0);
  const state = useStore(recorder.store);
  const isLive = state.phase === 'recording' || state.phase === 'saving';
  const { decibels, durationMs } = isLive ? state : { decibels: [], durationMs: 0 };

  const bars = Array.from({ length: Math.floor(width / PITCH) }, (_, age) => {
    const offset = age * PITCH + BAR / 2;
    const length = Math.max(loudness(decibels.at(-1 - age)) * (HEIGHT - BAR), 0.5);
    return `M${isRtl ? offset : width - offset} ${(HEIGHT - length) / 2}v${length}`;
  });
  const [position, duration] = [clockTime(durationMs), clockTime(LIMITS.recordingMs)];
  const isEnding = durationMs > LIMITS.recordingMs - WARNING_MS;

  return (
    <View style={[styles.meter, isLive && styles.live]}>
      <View style={[styles.lamp, isLive && styles.lit]} />
      <View
        accessible
        role="meter"
        aria-label={t('recorder.level')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(loudness(decibels.at(-1)) * 100)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.bars}
      >
        <Svg width="100%" height={HEIGHT}>
          <Path
            d={bars.join('')}
            stroke={isLive ? colours.primary.border : colours.line}
            strokeWidth={BAR}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text
        role="timer"
        aria-label={t('timeOf', { position, duration })}
        variant="caption"
        direction="ltr"
        bold={isEnding}
        tone={isEnding ? 'awaiting' : 'muted'}
        style={styles.clock}
      >
        {`${position} / ${duration}`}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  // As tall as the player that takes its place, so that nothing moves.
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 66,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS.md,
    backgroundColor: colours.surface,
  },
  live: { borderColor: colours.primary.border },
  lamp: { width: 10, height: 10, borderRadius: RADIUS.round, backgroundColor: colours.line },
  lit: { backgroundColor: colours.wrong.border },
  bars: { flex: 1, height: HEIGHT },
  clock: { fontVariant: ['tabular-nums'] },
}));

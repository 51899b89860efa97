import { RADIUS, SIZE } from '@icc/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { SlidingView } from '../../device/gestures';
import { useDirection } from '../direction';
import { Text } from '../text';
import { makeStyles } from '../theme';
import { clockLength, clockTime } from './clock-time';

const THUMB = 16;
const LONGEST_STEP_MS = 5_000;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
}

export function SeekBar({ positionMs, durationMs, onSeek }: SeekBarProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const isRtl = useDirection() === 'rtl';
  const [width, setWidth] = useState(0);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);

  const within = (ms: number) => Math.min(Math.max(ms, 0), durationMs);
  const shownMs = within(draggedMs ?? positionMs);
  const stepMs = Math.min(durationMs / 10, LONGEST_STEP_MS);

  function positionAt(x: number) {
    const share = (x - THUMB / 2) / Math.max(width - THUMB, 1);
    return within((isRtl ? 1 - share : share) * durationMs);
  }

  const onKeyDown: ViewProps['onKeyDown'] = (event) => {
    const rightwards = isRtl ? -stepMs : stepMs;
    const moves: Record<string, number> = {
      ArrowRight: rightwards,
      ArrowLeft: -rightwards,
      ArrowUp: stepMs,
      ArrowDown: -stepMs,
      Home: -Infinity,
      End: Infinity,
    };
    const move = moves[event.nativeEvent.key];
    if (move === undefined) return;
    event.preventDefault();
    onSeek(within(shownMs + move));
  };

  const [position, duration] = [clockTime(shownMs), clockLength(durationMs)];
  return (
    <View style={styles.row}>
      <SlidingView
        accessible
        // iOS makes nothing of `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={t('position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs)}
        aria-valuenow={Math.round(shownMs)}
        aria-valuetext={t('timeOf', { position, duration })}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(within(shownMs + (nativeEvent.actionName === 'increment' ? stepMs : -stepMs)))
        }
        tabIndex={0}
        onKeyDown={onKeyDown}
        onSlide={({ x }) => setDraggedMs(positionAt(x))}
        onPick={({ x }) => onSeek(positionAt(x))}
        onLift={() => setDraggedMs(null)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.track} />
        <View style={[styles.played, { flexGrow: shownMs }]} />
        <View style={styles.thumb} />
        <View style={{ flexGrow: durationMs - shownMs }} />
      </SlidingView>
      <Text aria-hidden variant="caption" tone="muted" align="end" style={styles.time}>
        {shownMs > 0 ? position : duration}
      </Text>
    </View>
  );
}

const line = { height: 4, borderRadius: RADIUS.round };

const useStyles = makeStyles(({ colours }) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  slider: { flex: 1, flexDirection: 'row', alignItems: 'center', height: SIZE.target },
  track: { ...line, position: 'absolute', width: '100%', backgroundColor: colours.line },
  played: { ...line, width: 2, marginEnd: -2, backgroundColor: colours.primary.border },
  thumb: { ...line, width: THUMB, height: THUMB, backgroundColor: colours.primary.border },
  time: { minWidth: 36, fontVariant: ['tabular-nums'] },
}));

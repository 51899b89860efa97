import { startOfPart, type Pin } from '@icc/domain';
import { Text } from '@mantine/core';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PlayToggle } from '../../../ui/media';
import { Clock } from '../../../ui/media/clock';
import { useKeys } from '../keys';
import type { Listening } from './listening';
import { ListeningHabits } from './listening-habits';
import styles from './recording-player.module.css';
import { Sound } from './sound';
import { useRecordingFile } from './use-recording-file';

const Waveform = lazy(async () => ({ default: (await import('./waveform')).Waveform }));

const SEEK_MS = 3_000;

function Position({ listening, durationMs }: { listening: Listening; durationMs: number }) {
  const positionMs = useStore(listening.store, (playback) => playback.positionMs);
  return <Clock times={[Math.min(positionMs, durationMs), durationMs]} />;
}

export function RecordingPlayer({ listening, pins }: { listening: Listening; pins: Pin[] }) {
  const { t } = useTranslation(['review', 'media']);
  const { store, recordings, toggle, skip } = listening;
  const part = useStore(store, (playback) => playback.part);
  const loaded = useStore(store, ({ isPlaying }) => (isPlaying ? 'playing' : 'paused'));
  const [recording, next] = recordings.slice(part);
  const { data: file, isError, refetch } = useRecordingFile(recording);
  useKeys({ Space: toggle, ArrowLeft: () => skip(-SEEK_MS), ArrowRight: () => skip(SEEK_MS) });
  if (!recording) return null;

  const { mediaId, durationMs } = recording;
  const unloaded = isError ? 'failed' : 'loading';
  const moments = pins.map(({ id, atMs }) => {
    if (atMs === null) return null;
    const share = (atMs - startOfPart(recordings, part)) / durationMs;
    if (share < 0 || (share > 1 && next)) return null;
    const insetInlineStart = `${Math.min(share, 1) * 100}%`;
    return <span key={id} className={styles.moment} style={{ insetInlineStart }} />;
  });

  return (
    <div role="group" aria-label={t('recording')} className={styles.player}>
      {file && <Sound key={mediaId} url={file.url} listening={listening} />}
      <div dir="ltr" className={styles.track}>
        <PlayToggle
          status={file ? loaded : unloaded}
          label={t('media:player.play')}
          onClick={isError ? () => void refetch() : toggle}
        />
        <div className={styles.wave}>
          {isError && <Text size="sm">{t('media:player.failed')}</Text>}
          <Suspense>
            <Waveform listening={listening} />
          </Suspense>
          {moments}
        </div>
      </div>
      <div className={styles.habits}>
        <Position listening={listening} durationMs={durationMs} />
        <ListeningHabits />
      </div>
    </div>
  );
}

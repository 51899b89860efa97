import type { AudioRef, Pin } from '@icc/domain';
import { Button, Group, Text } from '@mantine/core';
import { Repeat } from 'lucide-react';
import { lazy, Suspense, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayToggle } from '../../../ui/media';
import { Clock } from '../../../ui/media/clock';
import { KeyCap, KeyLegend } from '../keys';
import styles from './marker.module.css';
import type { Listening } from './use-listening';
import { useRecordingFile } from './use-recording-file';

const Waveform = lazy(async () => ({ default: (await import('./waveform')).Waveform }));

interface RecordingPlayerProps {
  recording: AudioRef;
  listening: Listening;
  pins: Pin[];
}

export function RecordingPlayer({ recording, listening, pins }: RecordingPlayerProps) {
  const { t } = useTranslation(['review', 'media']);
  const { data: file, isError, refetch } = useRecordingFile(recording);
  const { element, attach, speed, isLooping, isPlaying, startMs, elementProps } = listening;
  const [positionMs, setPositionMs] = useState(0);
  const audioRef = useRef<HTMLAudioElement>(null);
  const loaded = isPlaying ? 'playing' : 'paused';
  const unloaded = isError ? 'failed' : 'loading';

  const load = useCallback(
    (audio: HTMLAudioElement) => {
      if (!file) return;
      audioRef.current = audio;
      audio.src = URL.createObjectURL(file);
      attach(audio);
      return () => URL.revokeObjectURL(audio.src);
    },
    [file, attach],
  );
  useEffect(() => {
    const audio = audioRef.current;
    if (audio) audio.defaultPlaybackRate = audio.playbackRate = speed;
  }, [element, speed]);

  return (
    <div role="group" aria-label={t('recording')} className={styles.player}>
      {file && (
        <audio
          ref={load}
          {...elementProps}
          onTimeUpdate={(event) => {
            elementProps.onTimeUpdate(event);
            setPositionMs(event.currentTarget.currentTime * 1000);
          }}
        />
      )}
      <Group gap="sm" wrap="nowrap" dir="ltr">
        <PlayToggle
          status={file ? loaded : unloaded}
          label={t('media:player.play')}
          onClick={isError ? () => void refetch() : listening.toggle}
        />
        <div className={styles.wave}>
          {isError && <Text size="sm">{t('media:player.failed')}</Text>}
          <Suspense>{element && <Waveform media={element} />}</Suspense>
          {pins.map(
            ({ id, atMs }) =>
              atMs !== null &&
              atMs >= startMs &&
              (atMs - startMs <= recording.durationMs || !listening.nextRecording) && (
                <span
                  key={id}
                  className={styles.moment}
                  style={{
                    insetInlineStart: `${Math.min((atMs - startMs) / recording.durationMs, 1) * 100}%`,
                  }}
                />
              ),
          )}
        </div>
      </Group>
      <Group gap="xs" mt="xs">
        <Clock times={[Math.min(positionMs, recording.durationMs), recording.durationMs]} />
        <Group flex={1} px="xs">
          <KeyLegend
            keys={[
              [t('keys.space'), t('media:player.play')],
              ['← →', t('keys.seek')],
            ]}
          />
        </Group>
        <Button
          variant="subtle"
          color="gray"
          px="xs"
          aria-label={t('speed', { speed })}
          rightSection={<KeyCap>S</KeyCap>}
          onClick={listening.nextSpeed}
        >
          <bdi dir="ltr">{speed}×</bdi>
        </Button>
        <Button
          {...(isLooping ? { variant: 'light' } : { variant: 'subtle', color: 'gray' })}
          px="xs"
          aria-pressed={isLooping}
          leftSection={<Repeat size={16} />}
          rightSection={<KeyCap>L</KeyCap>}
          onClick={listening.toggleLoop}
        >
          {t('loop')}
        </Button>
      </Group>
    </div>
  );
}

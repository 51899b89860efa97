import type { AudioRef } from '@icc/domain';
import { Group, Slider, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Clock, clockText } from '../clock';
import { PlayToggle } from './play-button';
import { usePlayback } from './use-playback';

/** `localUrl` is this browser's own copy, for a sound that the server may not have yet. */
export function AudioPlayer({ audio, localUrl }: { audio: AudioRef; localUrl?: string }) {
  const { t } = useTranslation('media');
  const { status, toggle, seek, elementProps } = usePlayback<HTMLAudioElement>(
    audio.mediaId,
    localUrl,
  );
  const [positionMs, setPositionMs] = useState(0);
  const times = [Math.min(positionMs, audio.durationMs), audio.durationMs];

  return (
    <Group gap="sm" wrap="nowrap">
      <audio
        preload="none"
        {...elementProps}
        onTimeUpdate={(event) => setPositionMs(event.currentTarget.currentTime * 1000)}
      />
      <PlayToggle status={status} label={t('player.play')} onClick={toggle} />
      {status === 'failed' ? (
        <Text size="sm" role="alert" flex={1}>
          {t('player.failed')}
        </Text>
      ) : (
        <Slider
          flex={1}
          size="sm"
          thumbSize={14}
          label={null}
          max={audio.durationMs}
          step={Math.ceil(audio.durationMs / 100)}
          value={positionMs}
          thumbLabel={t('player.position')}
          thumbValueText={clockText(...times)}
          onChange={(ms) => {
            setPositionMs(ms);
            seek(ms);
          }}
        />
      )}
      <Clock times={times} />
    </Group>
  );
}

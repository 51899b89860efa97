import type { VideoRef } from '@icc/domain';
import { Button, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../notice';
import { fitted } from './fitted';
import { usePlayback } from './use-playback';

export function VideoPlayer({ video, label }: { video: VideoRef; label: string }) {
  const { t } = useTranslation(['media', 'common']);
  const { status, toggle, elementProps } = usePlayback<HTMLVideoElement>(video.mediaId);

  return (
    <Stack gap="sm">
      <video
        controls
        playsInline
        preload="metadata"
        aria-label={label}
        style={fitted(video, 18)}
        {...elementProps}
      />
      {status === 'failed' && (
        <Notice tone="wrong" message={t('player.failed')}>
          <Button variant="default" onClick={toggle}>
            {t('common:retry')}
          </Button>
        </Notice>
      )}
    </Stack>
  );
}

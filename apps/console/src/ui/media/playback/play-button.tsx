import type { AudioRef } from '@icc/domain';
import { ActionIcon, Loader } from '@mantine/core';
import { Pause, Play, RotateCw } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayback, type PlaybackStatus } from './use-playback';

const ICONS: Record<PlaybackStatus, ReactNode> = {
  paused: <Play size={16} fill="currentColor" />,
  loading: <Loader size={16} color="currentColor" />,
  playing: <Pause size={16} fill="currentColor" />,
  failed: <RotateCw size={16} />,
};

interface PlayToggleProps {
  status: PlaybackStatus;
  label: string;
  onClick: () => void;
}

export function PlayToggle({ status, label, onClick }: PlayToggleProps) {
  const { t } = useTranslation('media');
  const action = status === 'failed' ? t('player.failed') : t('player.pause');
  return (
    <ActionIcon
      variant="light"
      color={status === 'failed' ? 'wrong' : 'primary'}
      radius="xl"
      aria-label={status === 'paused' ? label : action}
      onClick={onClick}
    >
      {ICONS[status]}
    </ActionIcon>
  );
}

/** For a short sound, such as a cell of a grid. */
export function PlayButton({ audio, label }: { audio: AudioRef; label: string }) {
  const { status, toggle, elementProps } = usePlayback<HTMLAudioElement>(audio.mediaId);
  return (
    <>
      <audio preload="none" {...elementProps} />
      <PlayToggle status={status} label={label} onClick={toggle} />
    </>
  );
}

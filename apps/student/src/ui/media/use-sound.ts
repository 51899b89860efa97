import type { AudioRef } from '@icc/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../toasts';
import { useMediaSource } from './media-source';
import { dismiss, play, type Part } from './playback';
import { useTrack } from './tracks';

/** A short sound, played from its start. It holds no player until then, so a page may have many. */
export function useSound(audio: AudioRef | undefined) {
  const { t } = useTranslation('media');
  const source = useMediaSource();
  const mediaId = audio?.mediaId ?? '';
  const status = useTrack(mediaId, (track) => track.status);
  useEffect(() => () => dismiss(mediaId), [mediaId]);

  function start(part?: Part) {
    if (!audio) return;
    dismiss(mediaId);
    play(mediaId, source, (problem) => showToast(t(`problem.${problem}.audio`)), part);
  }

  return {
    /** True from the tap on, loading included. */
    isPlaying: status !== 'paused',
    isLoading: status === 'loading',
    stop: () => dismiss(mediaId),
    play: () => start(),
    playPart: (part: Part) => start(part),
  };
}

import { createAudioPlayer, type AudioStatus } from 'expo-audio';
import { setAudioMode } from './audio-mode';
import { dropSeekableCopy, seekable } from './seekable';
import type { PlaySound, SoundEvent } from './sound';

// Otherwise iOS closes the audio session 100 ms after a pause, under a recording that has begun.
const PLAYER_OPTIONS = { keepAudioSessionActive: true, updateInterval: 200 };
const END_MARGIN_SECONDS = 0.05;

function eventOf({ playing, currentTime, duration, ...status }: AudioStatus): SoundEvent {
  if (playing && !status.isBuffering) return { type: 'playing', positionMs: currentTime * 1000 };
  // A plain "paused" can arrive at the end, ahead of `didJustFinish`.
  const isAtEnd = duration > 0 && currentTime >= duration - END_MARGIN_SECONDS;
  if (status.didJustFinish || isAtEnd) return { type: 'ended' };
  return { type: status.isBuffering ? 'waiting' : 'interrupted' };
}

export const playSound: PlaySound = ({ address, fromMs, rate }, report) => {
  const player = createAudioPlayer({ uri: seekable(address) }, PLAYER_OPTIONS);
  let stage: 'loading' | 'starting' | 'playing' | 'stopped' = 'loading';
  let startMs = fromMs;
  const isStopped = () => stage === 'stopped';

  // With no tolerances, iOS lands wherever is cheapest.
  const seekTo = (positionMs: number) => player.seekTo(positionMs / 1000, 0, 0);

  function fail() {
    if (!isStopped()) report({ type: 'failed' });
  }

  // An iPhone's player takes no seek until it has loaded.
  async function start() {
    stage = 'starting';
    await Promise.all([setAudioMode('playback'), startMs > 0 && seekTo(startMs)]);
    if (!isStopped()) player.play();
  }

  const updates = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) return fail();
    if (stage === 'loading') {
      if (status.isLoaded) start().catch(fail);
      return;
    }
    const event = eventOf(status);
    if (event.type === 'playing') stage = 'playing';
    if (stage === 'playing' || event.type === 'ended') report(event);
  });
  player.setPlaybackRate(rate);

  return {
    seek(positionMs) {
      if (stage === 'loading') startMs = positionMs;
      else seekTo(positionMs).catch(fail);
    },
    setRate: (next) => player.setPlaybackRate(next),
    stop() {
      stage = 'stopped';
      updates.remove();
      // Android gives up the audio focus on a pause, and not on release.
      player.pause();
      player.remove();
      player.release();
      dropSeekableCopy();
    },
  };
};

import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { problemOf, type MediaProblem } from './media-source';
import { secondChances } from './second-chance';
import { endTurn, takeTurn } from './turn';

export interface Viewing {
  address: string;
  fromMs: number;
  locate: (failedAddress?: string) => Promise<string>;
  onProblem: (problem: MediaProblem, positionMs: number) => void;
}

/** Starts a video and keeps it going past the end of its link, until the result is called. */
export function watchVideo(player: VideoPlayer, { locate, onProblem, ...start }: Viewing) {
  let { address, fromMs: positionMs } = start;
  let isOpening = true;
  let shouldPlay = true;
  let isWatched = true;
  const deservesAnotherTry = secondChances();

  const turn = {
    stop() {
      shouldPlay = false;
      player.pause();
    },
  };

  function resume() {
    isOpening = false;
    if (positionMs > 0) player.currentTime = positionMs / 1000;
    if (shouldPlay) player.play();
    else player.pause();
  }

  // A player that has failed may have forgotten where it was.
  function notePosition() {
    if (!isOpening && player.currentTime > 0) positionMs = player.currentTime * 1000;
  }

  async function renew(failedAddress?: string) {
    try {
      const next = await locate(failedAddress);
      if (!isWatched || (next === address && failedAddress !== address)) return;
      notePosition();
      address = next;
      isOpening = true;
      await player.replaceAsync(next);
    } catch (error) {
      if (isWatched) onProblem(problemOf(error), positionMs);
    }
  }

  function follow(status: VideoPlayerStatus) {
    notePosition();
    if (status === 'readyToPlay' && isOpening) resume();
    // Some players wait on an expired link rather than fail, so each wait checks the address.
    if (status === 'loading' && !isOpening) void renew();
    if (status !== 'error') return;
    if (deservesAnotherTry(positionMs)) void renew(address);
    else onProblem('failed', positionMs);
  }

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => follow(status)),
    player.addListener('playingChange', ({ isPlaying }) => {
      if (isOpening) return;
      // A player that runs dry also stops playing, though nobody paused it.
      if (isPlaying || player.status === 'readyToPlay') shouldPlay = isPlaying;
      if (isPlaying) void takeTurn(turn);
    }),
  ];

  void takeTurn(turn);
  // Safari on an iPhone loads nothing until it is asked to play.
  player.play();
  follow(player.status);

  return () => {
    isWatched = false;
    subscriptions.forEach((subscription) => subscription.remove());
    endTurn(turn);
  };
}

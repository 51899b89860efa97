import type { PlaySound } from './sound';

// One element serves every sound: once a tap has started it, Safari lets it play again.
// expo-audio makes a new one for each, and reports neither buffering nor a refusal to play.
const element = new Audio();

export const playSound: PlaySound = ({ address, fromMs, rate }, report) => {
  const listening = new AbortController();
  const on = (name: keyof HTMLMediaElementEventMap, listener: () => void) =>
    element.addEventListener(name, listener, { signal: listening.signal });

  function reportProgress() {
    if (element.paused || element.readyState < element.HAVE_FUTURE_DATA) return;
    report({ type: 'playing', positionMs: element.currentTime * 1000 });
  }

  on('playing', reportProgress);
  on('timeupdate', reportProgress);
  on('waiting', () => report({ type: 'waiting' }));
  on('pause', () => report({ type: element.ended ? 'ended' : 'interrupted' }));
  on('error', () => report({ type: 'failed' }));

  element.src = address;
  element.currentTime = fromMs / 1000;
  element.playbackRate = rate;
  element.play().catch(() => {
    if (!listening.signal.aborted) report({ type: element.error ? 'failed' : 'interrupted' });
  });

  return {
    seek(positionMs) {
      element.currentTime = positionMs / 1000;
    },
    setRate(next) {
      element.playbackRate = next;
    },
    stop() {
      listening.abort();
      element.removeAttribute('src');
      element.load();
    },
  };
};

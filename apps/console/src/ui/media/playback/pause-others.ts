/** One sound plays at a time, and none during a recording. */
export function pauseOthers(playing?: HTMLMediaElement) {
  for (const other of document.querySelectorAll<HTMLMediaElement>('audio, video')) {
    if (other !== playing && other.src) other.pause();
  }
}

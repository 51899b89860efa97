import { lockAsync, OrientationLock } from 'expo-screen-orientation';

/** Rejects on an iPhone, whose browser has no full screen. */
export async function enterFullScreen() {
  await document.documentElement.requestFullscreen();
  if (screen.height > screen.width) await lockAsync(OrientationLock.LANDSCAPE);
}

export async function leaveFullScreen() {
  if (document.fullscreenElement) await document.exitFullscreen();
}

import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

/** Turns the screen on its side, even on a phone whose rotation is locked. */
export const enterFullScreen = () => lockAsync(OrientationLock.LANDSCAPE);

export const leaveFullScreen = () => unlockAsync();

import { router } from 'expo-router';

/** To Home, whose banner is the way back in. */
export const leaveRoom = () => router.dismissTo('/');

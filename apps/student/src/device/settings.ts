import { Linking } from 'react-native';

/** Opens this app's page in the system's settings. Null where there is no such link. */
export const openSettings: (() => Promise<void>) | null = () => Linking.openSettings();

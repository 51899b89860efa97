import type { RefreshTokenStore } from '@icc/api';
import * as SecureStore from 'expo-secure-store';

const KEY = 'refresh-token';

// Work still being sent as the phone locks needs the token, and no backup should carry it away.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const refreshTokenStore: RefreshTokenStore | undefined = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) =>
    token === null
      ? SecureStore.deleteItemAsync(KEY, OPTIONS)
      : SecureStore.setItemAsync(KEY, token, OPTIONS),
};

import type { RefreshTokenStore } from '@icc/api';

/** A browser's refresh token is an httpOnly cookie, which no script can read. */
export const refreshTokenStore: RefreshTokenStore | undefined = undefined;

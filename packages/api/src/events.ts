/** Names what has changed and carries none of it: the device fetches it again. */
export type Change =
  | { topic: 'messages' }
  | { topic: 'profile' }
  | { topic: 'institute' }
  | { topic: 'staff' }
  | { topic: 'live' }
  | { topic: 'classes' }
  | { topic: 'homework' }
  | { topic: 'course'; courseId: string }
  | { topic: 'progress'; courseId: string };

/** Browsers can't send headers with a socket, so its first message authenticates it. */
export type ClientMessage = { type: 'hello'; accessToken: string } | { type: 'ping' };

export type ServerMessage =
  { type: 'ready' } | { type: 'pong' } | { type: 'changed'; change: Change };

/** The server closes a socket with this code when its token is refused or its session ends. */
export const SOCKET_UNAUTHORIZED = 4401;

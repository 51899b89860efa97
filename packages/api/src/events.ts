const COURSE_TOPICS = ['course', 'progress'] as const;
const PLAIN_TOPICS = [
  'messages',
  'profile',
  'institute',
  'staff',
  'live',
  'classes',
  'homework',
  'hifz',
] as const;

export const TOPICS = [...COURSE_TOPICS, ...PLAIN_TOPICS];

/** Names what has changed and carries none of it: the device fetches it again. */
export type Change =
  | { topic: (typeof PLAIN_TOPICS)[number] }
  | { topic: (typeof COURSE_TOPICS)[number]; courseId: string };

/** Browsers can't send headers with a socket, so its first message authenticates it. */
export type ClientMessage = { type: 'hello'; accessToken: string } | { type: 'ping' };

export type ServerMessage =
  { type: 'ready' } | { type: 'pong' } | { type: 'changed'; change: Change };

/** The server closes a socket with this code when its token is refused or its session ends. */
export const SOCKET_UNAUTHORIZED = 4401;

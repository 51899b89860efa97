import Janode, { type Session } from 'janode';
import VideoRoom, { type VideoRoomHandle } from 'janode/plugins/videoroom';
import pTimeout from 'p-timeout';

// It would print plain text among the server's JSON. Its failures reach us as rejections.
Janode.Logger.setLevel('none');

export interface Gateway {
  url: string;
  secret: string;
}

/** janode would wait for ever. */
export const promptly = <T>(call: Promise<T>): Promise<T> =>
  pTimeout(call, { milliseconds: 5_000, message: 'Janus did not answer in time.' });

export const ignoring = (code: number) => (error: Error) => {
  if (!error.message.startsWith(`${code} `)) throw error;
};

/**
 * A session on a socket of its own. Janus drops all of a session's media when its socket closes,
 * so nothing outlives `close` or this process, and there is no shared connection to keep alive.
 */
export async function openSession(
  { url, secret }: Gateway,
  prepare: (rooms: VideoRoomHandle) => Promise<unknown>,
) {
  const connection = await Janode.connect({
    address: { url, apisecret: secret },
    max_retries: 0,
  }).catch(({ message }: Error) => {
    throw new Error(`Janus could not be reached: ${message}`);
  });
  // This rejects if Janus has closed it first.
  const close = () => void connection.close().catch(() => undefined);

  async function begin(): Promise<Session> {
    const session = await connection.create();
    const rooms = await session.attach(VideoRoom);
    await prepare(rooms);
    await rooms.detach();
    return session;
  }

  try {
    return { session: await promptly(begin()), close };
  } catch (error) {
    close();
    throw error;
  }
}

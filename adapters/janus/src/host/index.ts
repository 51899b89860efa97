import type { LiveRoomHost } from '@icc/ports';
import Janode from 'janode';
import { ignoring, openSession, promptly, type Gateway } from './gateway';
import { readSignal } from './read-signal';
import { relaysFor, type Turn } from './relays';
import { createSwitchboard } from './switchboard';

const NO_SUCH_ROOM = 426;
const ROOM_EXISTS = 427;

/** VP8 is the one codec that every browser and phone both decodes and sends in layers. */
const ROOM = { is_private: true, max_publishers: 32, audiocodec: 'opus', videocodec: 'vp8' };

export const janusHost = (gateway: Gateway, turn?: Turn): LiveRoomHost => ({
  async admit(guest) {
    const room = { ...ROOM, room: guest.roomName, admin_key: gateway.secret };
    const { session, close } = await openSession(gateway, async (rooms) => {
      // Asking first spares Janus's log an error for each guest. Two may still arrive at once.
      if (!(await rooms.exists(room)).exists) await rooms.create(room).catch(ignoring(ROOM_EXISTS));
    });
    session.once(Janode.EVENT.SESSION_DESTROYED, guest.onLost);
    const switchboard = createSwitchboard(session, guest);

    return {
      async signal(message) {
        const signal = readSignal(message);
        if (signal.kind === 'relays') return { iceServers: relaysFor(guest.id, turn) };
        return { sdp: await promptly(switchboard.answer(signal)) };
      },
      permit: (sources) => promptly(switchboard.permit(sources)),
      leave() {
        session.off(Janode.EVENT.SESSION_DESTROYED, guest.onLost);
        return Promise.resolve(close());
      },
    };
  },

  async closeRoom(room) {
    const { close } = await openSession(gateway, (rooms) =>
      rooms.destroy({ room }).catch(ignoring(NO_SUCH_ROOM)),
    );
    close();
  },
});

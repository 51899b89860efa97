import type { FromRoom, RoomSnapshot } from '@icc/api';
import type { Block } from '@icc/domain';
import type { Call, LiveRoomProvider, MediaPlan, Trouble } from '@icc/ports';
import { createStore } from 'zustand/vanilla';
import { connect, type Connection, type Door } from './connection';
import type { Exit, Phase } from './phase';
import { createTimer } from './timer';

/** Silence for this long is a drop. */
const QUIET_MS = 3_000;
/** A connection that is silent for this long, or a try that takes this long, is made again. */
const DEAD_MS = 8_000;
/** At most. It varies, so that a whole class doesn't come back in the same instant. */
const RETRY_MS = 800;
const GIVE_UP_MS = 60_000;

type Choices = Omit<MediaPlan, 'feeds'>;

interface RoomState extends Choices {
  phase: Phase;
  /** These two are the last known, and stay on screen through a drop. */
  snapshot: RoomSnapshot | null;
  board: Block | null;
  call: Call | null;
  trouble: Trouble | null;
}

/**
 * Keeps a teacher or a student in a live room. Whatever breaks is made again from a new ticket, so
 * joining, coming back from a drop and outliving a server's restart are one path.
 */
export function createRoom(provider: LiveRoomProvider, door: Door) {
  const store = createStore<RoomState>(() => ({
    phase: 'joining',
    snapshot: null,
    board: null,
    call: null,
    trouble: null,
    isAudioOnly: false,
    isSpeaking: false,
    camera: null,
    screen: null,
  }));
  const { getState, setState } = store;
  let connection: Connection | null = null;
  let isServerHeard = false;
  let isMediaStalled = false;

  const quiet = createTimer(() => judge({ isServerHeard: false }));
  const nextTry = createTimer(tryAfresh);
  const patience = createTimer(() => stop('lost'));

  /** The class is live while both the server and the media are, and a drop is timed from its start. */
  function judge(news: { isServerHeard?: boolean; isMediaStalled?: boolean }) {
    ({ isServerHeard = isServerHeard, isMediaStalled = isMediaStalled } = news);
    const phase = isServerHeard && !isMediaStalled ? 'live' : 'reconnecting';
    if (phase === getState().phase) return;
    if (phase === 'live') patience.stop();
    else patience.restart(GIVE_UP_MS);
    setState({ phase });
  }

  function hangUp() {
    connection?.close();
    connection = null;
    isServerHeard = isMediaStalled = false;
    getState().call?.leave();
    setState({ call: null, trouble: null });
  }

  function leave() {
    [quiet, nextTry, patience].forEach((timer) => timer.stop());
    hangUp();
  }

  function stop(phase: Exit) {
    leave();
    setState({ phase, isSpeaking: false });
  }

  function drop() {
    hangUp();
    judge({ isServerHeard: false });
    nextTry.restart((RETRY_MS * (1 + Math.random())) / 2);
  }

  function choose(choices: Partial<Choices>) {
    setState(choices);
    const { call, snapshot, isAudioOnly, isSpeaking, camera, screen } = getState();
    call?.update({ feeds: snapshot?.feeds ?? [], isAudioOnly, isSpeaking, camera, screen });
  }

  const startCall = (own: Connection, roomName: string) =>
    provider.join(roomName, {
      signal: own.signal,
      onReconnecting: (isMediaStalled) => own === connection && judge({ isMediaStalled }),
      onEnded: () => own === connection && drop(),
      onTrouble: (trouble) => own === connection && setState({ trouble }),
    });

  function hear(own: Connection, message: FromRoom) {
    quiet.restart(QUIET_MS);
    nextTry.restart(DEAD_MS);
    if (message.kind === 'board') return setState({ board: message.board });
    isServerHeard = true;
    if (message.kind === 'snapshot') {
      const { snapshot } = message;
      setState({ snapshot, call: getState().call ?? startCall(own, snapshot.roomName) });
      // A microphone closes with the floor, and only its owner opens it again.
      choose(snapshot.maySend.includes('voice') ? {} : { isSpeaking: false });
    }
    judge({});
  }

  function tryAfresh() {
    hangUp();
    nextTry.restart(DEAD_MS);
    const own: Connection = connect(door, {
      onMessage: (message) => hear(own, message),
      onClosed: (why) => (why ? stop(why) : drop()),
    });
    connection = own;
  }

  function join() {
    leave();
    setState({ phase: 'joining' });
    quiet.restart(DEAD_MS);
    tryAfresh();
  }

  return {
    store,
    /** Also rejoins. */
    join,
    leave,
    choose,
    /** For when the network returns or changes, after which an older connection may hang. */
    nudge: () => {
      if (getState().phase === 'reconnecting') tryAfresh();
      if (getState().phase === 'live') nextTry.restart(QUIET_MS);
    },
  };
}

export type Room = ReturnType<typeof createRoom>;

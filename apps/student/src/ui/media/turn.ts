import { create } from 'zustand';

/** A sound, a video or a recording. One has the turn at a time. */
export interface TurnHolder {
  stop: () => void | Promise<void>;
  isRecording?: boolean;
}

const useTurn = create<{ holder: TurnHolder | null }>(() => ({ holder: null }));

let stopping: Promise<unknown> = Promise.resolve();

/** Resolves once whatever went before has stopped. */
export async function takeTurn(holder: TurnHolder | null): Promise<void> {
  const previous = useTurn.getState().holder;
  useTurn.setState({ holder });
  if (previous && previous !== holder) stopping = Promise.allSettled([stopping, previous.stop()]);
  await stopping;
}

export function endTurn(holder: TurnHolder) {
  if (useTurn.getState().holder === holder) useTurn.setState({ holder: null });
}

/** Silences the app. A take being recorded has become the answer by the time this resolves. */
export const stopMedia = (): Promise<void> => takeTurn(null);

export const useIsRecording = (): boolean => useTurn(({ holder }) => holder?.isRecording === true);

/** Gives a function that starts each piece of work once the one before has ended, well or badly. */
export function oneAtATime() {
  let lastTurn: Promise<unknown> = Promise.resolve();
  return (work: () => Promise<void>): Promise<void> => {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => undefined);
    return turn;
  };
}

import { askToKeepStorage } from '../../device/installation';
import type { Student } from '../../offline';
import { homeRead } from '../classes/membership';
import { fetchAhead } from './fetch-ahead';

/** The screen in view goes first, and a burst of changes costs one round. */
const PAUSE_MS = 1_000;

/** Home sums up the other tabs, so while it is unchanged they are left alone for this long. */
const REST_MS = 10 * 60_000;

function follow(student: Student): () => void {
  let last = { home: '', at: 0 };
  let round = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function catchUp() {
    timer = undefined;
    if (isStopped) return;
    const home = await student.cache.hold(homeRead(student));
    const now = { home: JSON.stringify(home), at: Date.now() };
    if (now.home === last.home && Math.abs(now.at - last.at) < REST_MS) return;
    if (await fetchAhead(student, home.classes)) last = now;
  }

  function soon() {
    // With no network a round fails, and the network's return asks for the next.
    timer ??= setTimeout(() => void (round = round.then(catchUp).catch(() => undefined)), PAUSE_MS);
  }

  soon();
  const stopListening = student.cache.onRefresh(soon);
  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopListening();
  };
}

/** Keeps every child ready to lose the network, until the returned function is called. */
export function stayAhead(students: Student[]): () => void {
  askToKeepStorage().catch(() => undefined);
  const stops = students.map(follow);
  return () => stops.forEach((stop) => stop());
}

import type { Health } from './health';

const WINDOW_SECONDS = 6;
const POOR_SECONDS = 3;
const FIRST_WAIT_SECONDS = 15;
const LONGEST_WAIT_SECONDS = 240;

/** Janus sends what it is asked for, whatever the network bears, so the device has to judge. */
export interface Reception {
  /** Below `good` the picture is the small one. At `weak`, even that is too much. */
  level: 'good' | 'fair' | 'weak';
  /** Which of the last few seconds at this level were poor. */
  recent: boolean[];
  calmSeconds: number;
  falls: number;
}

export const GOOD_RECEPTION: Reception = { level: 'good', recent: [], calmSeconds: 0, falls: 0 };

/** Each try at the full picture may freeze it, so the tries grow further apart. */
const secondsBeforeRising = ({ level, falls }: Reception) =>
  level === 'weak'
    ? FIRST_WAIT_SECONDS
    : Math.min(FIRST_WAIT_SECONDS * 2 ** falls, LONGEST_WAIT_SECONDS);

export function afterSecond(reception: Reception, lines: Health[]): Reception {
  const isPoor = lines.includes('poor');
  // A cut says nothing of how much the network bears.
  if (!isPoor && !lines.includes('good')) return reception;

  const { level, falls } = reception;
  const recent = [...reception.recent, isPoor].slice(-WINDOW_SECONDS);
  const calmSeconds = isPoor ? 0 : reception.calmSeconds + 1;

  if (recent.filter(Boolean).length >= POOR_SECONDS) {
    return level === 'good'
      ? { ...GOOD_RECEPTION, level: 'fair', falls: falls + 1 }
      : { ...GOOD_RECEPTION, level: 'weak', falls };
  }
  if (calmSeconds >= secondsBeforeRising(reception)) {
    return { ...GOOD_RECEPTION, level: level === 'weak' ? 'fair' : 'good', falls };
  }
  return { level, falls, recent, calmSeconds };
}

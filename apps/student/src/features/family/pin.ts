import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { Student } from '../../offline';

export const PIN_LENGTH = 4;

const TRIES = 5;
const PAUSE_MS = 60_000;

export const hashPin = (studentId: string, pin: string) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, `${studentId} ${pin}`);

/** Needs no network. Wrong tries are stored, so that restarting the app buys no more of them. */
export async function tryPin({ id, store }: Student, pinHash: string | null, pin: string) {
  const tries = store<number[]>('pin');
  const now = Date.now();
  // A clock that was set back must not keep a child out for longer.
  const recent = (await tries.get('wrongAt'))?.filter((at) => Math.abs(now - at) < PAUSE_MS) ?? [];
  if (recent.length >= TRIES) return 'paused';
  if ((await hashPin(id, pin)) === pinHash) return 'right';

  await tries.set('wrongAt', [...recent, now]).catch(() => undefined);
  return 'wrong';
}

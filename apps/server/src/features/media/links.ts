import { mediaPath, refusal } from '@icc/api';
import { callerOf } from '../../platform/caller';
import type { Services } from '../../platform/services';
import type { Reader } from './readable';

const STEP_MS = 5 * 60_000;

/** Ten to fifteen minutes ahead. Links repeat within a step, so a browser can reuse what it has. */
export const nextExpiry = () => (Math.ceil(Date.now() / STEP_MS) + 2) * STEP_MS;

/** A link grants nothing by itself. It says who is asking, for this one file. */
export function linkPath({ secrets }: Services, reader: Reader, id: string, expiresAt: number) {
  const claims = [id, expiresAt, reader.caller.sessionId, reader.studentId].join(' ');
  return `${mediaPath(id)}?link=${secrets.seal('mediaLink', claims)}`;
}

export async function readerOfLink(services: Services, link: string, id: string): Promise<Reader> {
  const claims = services.secrets.unseal('mediaLink', link) ?? '';
  const [linkedId, expiresAt, sessionId, studentId] = claims.split(' ');
  const isLive = linkedId === id && Number(expiresAt) > Date.now();
  const caller = isLive && sessionId && (await callerOf(services, sessionId));
  if (!caller) throw refusal('UNAUTHORIZED');
  return { caller, studentId };
}

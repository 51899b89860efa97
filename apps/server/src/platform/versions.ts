import { refusal } from '@icc/api';
import { found } from './routes';

/** Refuses a save that would overwrite someone else's. Lock the row when selecting it. */
export function ensureCurrent<Row extends { version: string }>(
  stored: Row | undefined,
  save: { version: string; basedOn?: string[] },
): Row {
  const row = found(stored);
  const isOwn = row.version === save.version || save.basedOn?.includes(row.version);
  if (!isOwn) throw refusal('STALE_VERSION');
  return row;
}

import { refusal } from '@icc/api';
import { anyOf } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';

/** Attaching a file shows it to others, so a teacher may attach only their own institute's. */
export async function ensureInstituteMedia(db: Database, instituteId: string, mediaIds: string[]) {
  if (mediaIds.length === 0) return;
  const owned = await db
    .selectFrom('media')
    .where('instituteId', '=', instituteId)
    .where('purpose', '!=', 'voiceNote')
    .where('id', '=', anyOf(mediaIds))
    .select('id')
    .execute();
  if (owned.length < mediaIds.length) throw refusal('INVALID_INPUT', { rule: 'ownMedia' });
}

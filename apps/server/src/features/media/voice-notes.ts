import { refusal } from '@icc/api';
import { sql } from 'kysely';
import type { Teacher } from '../../platform/caller';
import { anyOf } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';

export interface Recipient {
  classId: string;
  /** Null for the whole class. */
  studentId: string | null;
}

/** A teacher may attach their own voice notes, and keep those that the recipient has already. */
export async function ensureVoiceNotes(
  db: Database,
  teacher: Teacher,
  mediaIds: string[],
  recipient?: Recipient,
) {
  if (mediaIds.length === 0) return;
  const usable = await db
    .selectFrom('media')
    .where('id', '=', anyOf(mediaIds))
    .where((eb) => {
      const isOwn = eb('authorId', '=', teacher.id);
      if (!recipient) return isOwn;
      const sentBefore = eb
        .selectFrom('voiceNoteRecipient as sent')
        .whereRef('sent.mediaId', '=', 'media.id')
        .where('sent.classId', '=', recipient.classId)
        .where('sent.studentId', 'is not distinct from', recipient.studentId);
      return isOwn.or(eb.exists(sentBefore));
    })
    .select('id')
    .execute();
  if (usable.length < new Set(mediaIds).size) throw refusal('INVALID_INPUT', { rule: 'ownMedia' });
}

/** Lets the recipient and the class's teachers hear these. Check first that the class is taught. */
export async function sendVoiceNotes(
  db: Database,
  teacher: Teacher,
  mediaIds: string[],
  { classId, studentId, markId }: Recipient & { markId?: string },
) {
  if (mediaIds.length === 0) return;
  await ensureVoiceNotes(db, teacher, mediaIds, { classId, studentId });
  await db
    .insertInto('voiceNoteRecipient')
    .values(mediaIds.map((mediaId) => ({ mediaId, classId, studentId, markId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Of the query's `recipient`. A mark that was undone or changed may have been meant for a classmate. */
export const isStillSent = sql<boolean>`not exists (
  select from feedback where feedback.id = recipient."markId" and feedback."withdrawnAt" is not null
)`;

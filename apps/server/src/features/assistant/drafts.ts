import { randomUUID } from 'node:crypto';
import type { DraftContent, Omission } from '@icc/api';
import { mediaIdsIn } from '@icc/domain';
import { ownDrafts } from '../../platform/access';
import type { Teacher } from '../../platform/caller';
import { fromNow } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { defineJob } from '../../platform/jobs';
import { ensureCurrent } from '../../platform/versions';
import { ensureInstituteMedia } from '../media/ownership';
import { ensureVoiceNotes } from '../media/voice-notes';

export const pendingDrafts = (db: Database, teacher: Teacher) =>
  ownDrafts(db, teacher).where('assistantDraft.status', '=', 'pending');

export const pendingDraft = (db: Database, teacher: Teacher, draftId: string) =>
  pendingDrafts(db, teacher).where('assistantDraft.id', '=', draftId);

async function attachMedia(tx: Database, teacher: Teacher, draftId: string, content: DraftContent) {
  const mediaIds = mediaIdsIn(content);
  if (mediaIds.length === 0) return;
  if (content.kind === 'message') await ensureVoiceNotes(tx, teacher, mediaIds);
  else await ensureInstituteMedia(tx, teacher.instituteId, mediaIds);
  await tx
    .insertInto('assistantDraftMedia')
    .values(mediaIds.map((mediaId) => ({ draftId, mediaId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

interface NewVersion {
  draftId: string;
  basedOn: string[];
  version?: string;
  content: DraftContent;
  omissions?: Omission[];
}

export function saveVersion(db: Database, teacher: Teacher, save: NewVersion) {
  const { draftId, basedOn, version = randomUUID(), content, omissions } = save;
  return db.transaction().execute(async (tx) => {
    const stored = pendingDraft(tx, teacher, draftId).select('assistantDraft.version');
    ensureCurrent(await stored.forUpdate('assistantDraft').executeTakeFirst(), {
      version,
      basedOn,
    });
    await attachMedia(tx, teacher, draftId, content);
    await tx
      .updateTable('assistantDraft')
      .set({ content, version, omissions: omissions && JSON.stringify(omissions) })
      .where('id', '=', draftId)
      .execute();
  });
}

/** A settled draft is kept only for a repeated approval, or an undo. */
export const sweepDrafts = defineJob(
  'sweepDrafts',
  async ({ db }) => {
    await db.deleteFrom('assistantDraft').where('settledAt', '<', fromNow('-7 days')).execute();
  },
  { schedule: '40 3 * * *' },
);

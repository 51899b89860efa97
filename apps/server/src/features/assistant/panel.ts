import type { DraftKind } from '@icc/api';
import { sql } from 'kysely';
import { isoTime } from '../../platform/database/columns';
import { forTeacher } from '../../platform/routes';
import { pendingDrafts } from './drafts';
import { inViewOf } from './in-view';

export const panel = forTeacher.assistant.assistant.handler(async ({ context, input }) => {
  const { db, teacher, drafter, transcriber } = context;
  return {
    drafter: drafter?.provider ?? null,
    transcriber: transcriber?.provider ?? null,
    inView: (await inViewOf(db, teacher, input)) ?? null,
    drafts: await pendingDrafts(db, teacher)
      .orderBy('assistantDraft.createdAt', 'desc')
      .select(['assistantDraft.id', 'words', sql<DraftKind>`content ->> 'kind'`.as('kind')])
      .select((eb) => isoTime(eb.ref('assistantDraft.createdAt')).as('createdAt'))
      .execute(),
  };
});

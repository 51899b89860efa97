import type { DraftKind } from '@icc/api';
import { sql } from 'kysely';
import { isoTime } from '../../platform/database/columns';
import { forTeacher } from '../../platform/routes';
import type { Services } from '../../platform/services';
import { pendingDrafts } from './drafts';
import { inViewOf } from './in-view';

export const providersOf = ({ drafter, transcriber }: Services) => ({
  drafter: drafter?.provider ?? null,
  transcriber: transcriber?.provider ?? null,
});

export const panel = forTeacher.assistant.assistant.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  return {
    ...providersOf(context),
    inView: (await inViewOf(db, teacher, input)) ?? null,
    drafts: await pendingDrafts(db, teacher)
      .orderBy('assistantDraft.createdAt', 'desc')
      .select(['assistantDraft.id', 'words', sql<DraftKind>`content ->> 'kind'`.as('kind')])
      .select((eb) => isoTime(eb.ref('assistantDraft.createdAt')).as('createdAt'))
      .execute(),
  };
});

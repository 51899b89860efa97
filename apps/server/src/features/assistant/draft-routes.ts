import { draftContentSchema, refusal } from '@icc/api';
import { parse } from '@icc/domain';
import { ownDrafts } from '../../platform/access';
import { countOf, now } from '../../platform/database/columns';
import { forTeacher, found } from '../../platform/routes';
import { courseJson } from '../courses/columns';
import { taughtClassIds } from '../homework/assignments';
import { pendingDraft, saveVersion } from './drafts';
import { providersOf } from './panel';
import { misquotesIn, withVerifiedText } from './quotes/misquotes';

const routes = forTeacher.assistant;

export const assistantDraft = routes.assistantDraft.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  const draft = found(
    await pendingDraft(db, teacher, input.draftId)
      .select([courseJson.as('course'), 'words', 'assistantDraft.version', 'content', 'omissions'])
      .select((eb) =>
        countOf(
          eb
            .selectFrom('class')
            .whereRef('class.courseId', '=', 'course.id')
            .where('class.id', 'not in', taughtClassIds(db, teacher)),
        ).as('otherClassCount'),
      )
      .executeTakeFirst(),
  );
  return { ...draft, providers: providersOf(context), misquotes: await misquotesIn(draft.content) };
});

export const saveDraft = routes.saveDraft.handler(async ({ context: { db, teacher }, input }) => {
  await saveVersion(db, teacher, input);
  return { misquotes: await misquotesIn(input.content) };
});

export const correctQuote = routes.correctQuote.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  const { draftId, version, written } = input;
  const stored = await pendingDraft(db, teacher, draftId).select('content').executeTakeFirst();
  // With its vowels, the verified text may be too long for its field.
  const parsed = parse(draftContentSchema, await withVerifiedText(found(stored).content, written));
  if (!parsed.ok) throw refusal('INVALID_INPUT', parsed.violation);
  await saveVersion(db, teacher, { draftId, basedOn: [version], content: parsed.value });
  return {};
});

export const discardDraft = routes.discardDraft.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  const draft = ownDrafts(db, teacher).where('assistantDraft.id', '=', input.draftId);
  found(
    await db
      .updateTable('assistantDraft')
      .set(
        input.discarded
          ? { status: 'discarded', settledAt: now }
          : { status: 'pending', settledAt: null },
      )
      .where('id', '=', draft.select('assistantDraft.id'))
      .where('status', '!=', 'approved')
      .returning('id')
      .executeTakeFirst(),
  );
  return {};
});

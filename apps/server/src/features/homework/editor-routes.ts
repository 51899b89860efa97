import { randomUUID } from 'node:crypto';
import { taughtHomework } from '../../platform/access';
import { now } from '../../platform/database/columns';
import { forTeacher, found } from '../../platform/routes';
import { ensureCurrent } from '../../platform/versions';
import { courseJson, draftState } from '../courses/columns';
import { announceHomework, assigneeIds, recipientsOf } from './assignments';
import { addHomework, attachHomeworkMedia, oneHomework } from './drafts';
import { markPublished, setHomework } from './publish';

const routes = forTeacher.homework;

export const createHomework = routes.createHomework.handler(({ context: { db, teacher }, input }) =>
  db.transaction().execute((tx) => addHomework(tx, teacher, input.courseId, input.draft)),
);

export const homeworkDraft = routes.homeworkDraft.handler(
  async ({ context: { db, teacher }, input: { homeworkId } }) => {
    const stored = await oneHomework(db, teacher, homeworkId)
      .select([courseJson.as('course'), 'homeworkDraft.version', draftState.as('state'), 'draft'])
      .executeTakeFirst();
    return { ...found(stored), recipients: await recipientsOf(db, teacher, homeworkId) };
  },
);

export const saveHomeworkDraft = routes.saveHomeworkDraft.handler(
  async ({ context: { db, teacher }, input }) => {
    const { homeworkId, draft, version } = input;
    await db.transaction().execute(async (tx) => {
      const stored = oneHomework(tx, teacher, homeworkId).select('homeworkDraft.version');
      ensureCurrent(await stored.forUpdate('homeworkDraft').executeTakeFirst(), input);
      await attachHomeworkMedia(tx, teacher, homeworkId, draft);
      await tx
        .updateTable('homeworkDraft')
        .set({ draft, version, updatedAt: now })
        .where('homeworkId', '=', homeworkId)
        .execute();
    });
    return {};
  },
);

export const publishHomework = routes.publishHomework.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  const studentIds = await db.transaction().execute((tx) => setHomework(tx, teacher, input));
  await announceHomework(context, studentIds);
  return {};
});

/** Other edits in the draft stay unpublished. */
export const moveDueTime = routes.moveDueTime.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  const { homeworkId, dueAt } = input;
  await db.transaction().execute(async (tx) => {
    const stored = await oneHomework(tx, teacher, homeworkId)
      .where('homework.revisionId', 'is not', null)
      .select(['draft', draftState.as('state')])
      .forNoKeyUpdate(['homework', 'homeworkDraft'])
      .executeTakeFirst();
    const { draft, state } = found(stored);

    await tx.updateTable('homework').set({ dueAt }).where('id', '=', homeworkId).execute();
    await tx
      .updateTable('homeworkDraft')
      .set({ draft: { ...draft, dueAt }, version: randomUUID() })
      .where('homeworkId', '=', homeworkId)
      .execute();
    if (state === 'published') await markPublished(tx, homeworkId);
  });
  await announceHomework(context, await assigneeIds(db, homeworkId));
  return {};
});

export const archiveHomework = routes.archiveHomework.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  const { homeworkId, archived } = input;
  const homework = taughtHomework(db, teacher).where('homework.id', '=', homeworkId);
  const losing = await assigneeIds(db, homeworkId);
  found(
    await db
      .updateTable('homework')
      .set({ archivedAt: archived ? now : null })
      .where('id', '=', homework.select('homework.id'))
      .returning('id')
      .executeTakeFirst(),
  );
  await announceHomework(context, archived ? losing : await assigneeIds(db, homeworkId));
  return {};
});

import { expect } from 'vitest';

const attemptsOf = (db, childIds) =>
  db
    .selectFrom('attempt')
    .leftJoin('media', (join) =>
      join.on((eb) => eb('media.id', '=', eb.fn.any('attempt.recordingIds'))),
    )
    .where('attempt.userId', 'in', childIds)
    .selectAll('attempt')
    .select('media.studentId as recordedBy')
    .execute();

const rowsOf = (db, table, childIds, column = 'userId') =>
  db.selectFrom(table).where(column, 'in', childIds).selectAll().execute();

/**
 * Holds the database against what the children did. A write that was cut off before it was called
 * saved may be missing, but is held to the same rules if it is there.
 */
export async function expectDelivered({ model, childIds }, db) {
  const attempts = await attemptsOf(db, childIds);
  const progress = await rowsOf(db, 'progress', childIds);
  const submissions = await rowsOf(db, 'submission', childIds);
  const questions = await rowsOf(db, 'message', childIds, 'studentId');
  const arrived = [...attempts, ...questions].map(({ id, submissionId }) => submissionId ?? id);

  const isViewed = ({ userId, blockId }) =>
    progress.some((row) => row.userId === userId && row.viewedBlockIds.includes(blockId));
  const lost = [...model].filter(
    ([id, write]) => write.isSaved && !arrived.includes(id) && !isViewed(write),
  );
  expect(
    lost.map(([id]) => id),
    'lost',
  ).toEqual([]);
  expect(
    arrived.filter((id, index) => arrived.indexOf(id) < index),
    'repeated',
  ).toEqual([]);
  expect(
    arrived.filter((id) => !model.has(id)),
    'made up',
  ).toEqual([]);

  for (const row of attempts) {
    const { attempt, userId, notBefore } = model.get(row.submissionId ?? row.id);
    expect(row).toMatchObject({ ...attempt, userId });
    expect(new Date(row.finishedAt).getTime()).toBeGreaterThanOrEqual(notBefore);
    expect(new Date(row.finishedAt).getTime()).toBeLessThanOrEqual(Date.now());
  }

  for (const { id, body, studentId } of questions) {
    expect([body, studentId]).toEqual([model.get(id).body, model.get(id).userId]);
  }

  const views = [...model.values()].map(({ userId, blockId }) => userId + blockId);
  for (const { userId, viewedBlockIds } of progress) {
    expect(views).toEqual(expect.arrayContaining(viewedBlockIds.map((id) => userId + id)));
  }

  const counted = submissions.filter((row) => row.lessonRevisionId && !row.isSurplus);
  expect(
    progress.reduce((sum, row) => sum + row.sittings, 0),
    'tries used',
  ).toBe(counted.length);
}

import { mediaIdsIn } from '@icc/domain';
import { expect } from 'vitest';

async function rowsOf(db, childIds) {
  const all = (table, column = 'userId') =>
    db.selectFrom(table).where(column, 'in', childIds).selectAll(table);
  return {
    attempts: await all('attempt').execute(),
    pastTakes: await all('pastTake').innerJoin('attempt', 'attempt.id', 'attemptId').execute(),
    submissions: await all('submission').execute(),
    progress: await all('progress').execute(),
    questions: await all('message', 'studentId').execute(),
    feedback: await all('feedback', 'studentId').execute(),
    media: await all('media', 'studentId').execute(),
  };
}

const viewOf = (userId, id) => `${userId} saw ${id}`;

/** Each thing arrives under a name: its id, or who saw what. */
function expectEachOnce(model, rows) {
  const arrived = [
    ...rows.attempts.map(({ id, submissionId }) => submissionId ?? id),
    ...[...rows.questions, ...rows.pastTakes].map(({ id }) => id),
    ...rows.media.map(({ id, studentId }) => `${studentId} recorded ${id}`),
    ...rows.progress.flatMap((row) => row.viewedBlockIds.map((id) => viewOf(row.userId, id))),
    ...rows.feedback.flatMap((row) => (row.seenAt ? viewOf(row.studentId, row.id) : [])),
  ];
  const namesOf = ([id, { userId, seenId, attempt }]) => [
    seenId ? viewOf(userId, seenId) : id,
    ...mediaIdsIn(attempt).map((mediaId) => `${userId} recorded ${mediaId}`),
  ];
  const begun = new Set([...model].flatMap(namesOf));
  const saved = [...model].filter(([, { isSaved }]) => isSaved).flatMap(namesOf);

  expect({
    lost: saved.filter((name) => !arrived.includes(name)),
    repeated: arrived.filter((name, index) => arrived.indexOf(name) < index),
    madeUp: arrived.filter((name) => !begun.has(name)),
  }).toEqual({ lost: [], repeated: [], madeUp: [] });
}

/** A redo's row holds the take that it replaced, or its own answer if another phone's came first. */
function expectEveryTake(model, { attempts, pastTakes, feedback }) {
  for (const row of attempts) {
    const redos = pastTakes.filter(({ attemptId }) => attemptId === row.id);
    const counted = redos.filter(({ isSurplus }) => !isSurplus).sort((a, b) => a.take - b.take);
    const takes = [row.submissionId ?? row.id, ...counted.map(({ id }) => id)];
    for (const { id, take, answer, isSurplus } of redos) {
      expect(answer).toEqual(model.get(isSurplus ? id : takes[take - 1]).attempt.answer);
    }

    const { attempt, userId, notBefore } = model.get(takes.at(-1));
    const isHandedBack = feedback.some(
      (each) => each.attemptId === row.id && each.take === row.take,
    );
    const status = isHandedBack ? 'handedBack' : attempt.status;
    expect(row).toMatchObject({ ...attempt, userId, status, take: takes.length });
    expect(new Date(row.finishedAt).getTime()).toBeGreaterThanOrEqual(notBefore);
    expect(new Date(row.finishedAt).getTime()).toBeLessThanOrEqual(Date.now());
  }
}

/**
 * Holds the database against what the children did. A write that was cut off before it was called
 * saved may be missing, but is held to the same rules if it is there.
 */
export async function expectDelivered({ model, childIds }, db) {
  const rows = await rowsOf(db, childIds);
  expectEachOnce(model, rows);
  expectEveryTake(model, rows);

  for (const { id, body, studentId } of rows.questions) {
    expect([body, studentId]).toEqual([model.get(id).body, model.get(id).userId]);
  }

  const counted = rows.submissions.filter((row) => row.lessonRevisionId && !row.isSurplus);
  const triesUsed = rows.progress.reduce((sum, row) => sum + row.sittings, 0);
  expect(triesUsed, 'tries used').toBe(counted.length);
}

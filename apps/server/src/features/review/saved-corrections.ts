import { LIMITS, mediaIdsIn } from '@icc/domain';
import type { Teacher } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';
import { ensureRoom, forTeacher } from '../../platform/routes';
import { ensureVoiceNotes } from '../media/voice-notes';

const routes = forTeacher.review;

const savedBy = (db: Database, teacher: Teacher) =>
  db.selectFrom('savedCorrection').where('teacherId', '=', teacher.id);

export async function savedCorrectionsOf(db: Database, teacher: Teacher) {
  const rows = await savedBy(db, teacher).orderBy('createdAt').select('correction').execute();
  return rows.map(({ correction }) => correction);
}

export const saveCorrection = routes.saveCorrection.handler(
  async ({ context: { db, teacher }, input: { correction } }) => {
    const { id } = correction;
    await ensureVoiceNotes(db, teacher, mediaIdsIn(correction));
    await ensureRoom(db, savedBy(db, teacher).where('id', '!=', id), LIMITS.savedCorrections);
    await db
      .insertInto('savedCorrection')
      .values({ id, teacherId: teacher.id, correction })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return {};
  },
);

export const deleteSavedCorrection = routes.deleteSavedCorrection.handler(
  async ({ context: { db, teacher }, input: { id } }) => {
    await db
      .deleteFrom('savedCorrection')
      .where('id', '=', id)
      .where('teacherId', '=', teacher.id)
      .execute();
    return {};
  },
);

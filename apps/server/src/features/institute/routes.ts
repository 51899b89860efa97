import { mediaIdsIn } from '@icc/domain';
import { everyoneInInstitute } from '../../platform/audiences';
import { now } from '../../platform/database/columns';
import { forTeacher } from '../../platform/routes';
import { ensureCurrent } from '../../platform/versions';
import { ensureInstituteMedia } from '../media/ownership';
import { instituteOf, workplace } from './workplace';

const routes = forTeacher.institute;

export const institute = {
  workplace,

  institute: routes.institute.handler(({ context: { db, teacher } }) => instituteOf(db, teacher)),

  saveInstitute: routes.saveInstitute.handler(async ({ context: { db, bus, teacher }, input }) => {
    const { instituteId } = teacher;
    const { name, timeZone, brand, logo, version } = input;
    await ensureInstituteMedia(db, instituteId, mediaIdsIn(logo));

    await db.transaction().execute(async (tx) => {
      const stored = tx.selectFrom('institute').where('id', '=', instituteId).select('version');
      ensureCurrent(await stored.forNoKeyUpdate().executeTakeFirst(), input);
      await tx
        .updateTable('institute')
        .set({ name, timeZone, brand, logo, version, editedAt: now })
        .where('id', '=', instituteId)
        .execute();
    });
    bus.announce(await everyoneInInstitute(db, instituteId), { topic: 'institute' });
    return {};
  }),
};

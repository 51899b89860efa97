import { mediaIdsIn } from '@icc/domain';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import {
  editableCourses,
  editableLessons,
  taughtClasses,
  taughtStudents,
} from '../../platform/access';
import { everyoneInInstitute } from '../../platform/audiences';
import { exists, now } from '../../platform/database/columns';
import { forTeacher } from '../../platform/routes';
import { ensureCurrent } from '../../platform/versions';
import { ensureInstituteMedia } from '../media/ownership';

const routes = forTeacher.institute;

export const institute = {
  institute: routes.institute.handler(async ({ context: { db, teacher } }) => {
    const row = await db
      .selectFrom('institute')
      .where('id', '=', teacher.instituteId)
      .select(['id', 'version', 'name', 'timeZone', 'brand', 'logo'])
      .select((eb) =>
        jsonBuildObject({
          theme: eb('editedAt', 'is not', null).$castTo<boolean>(),
          course: exists(editableCourses(db, teacher)),
          lesson: exists(editableLessons(db, teacher).where('revisionId', 'is not', null)),
          class: exists(taughtClasses(db, teacher.id)),
          student: exists(taughtStudents(db, teacher.id)),
        }).as('checklist'),
      )
      .executeTakeFirstOrThrow();
    return { ...row, isOwner: teacher.isOwner };
  }),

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

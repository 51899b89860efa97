import type { StudentRecord } from '@icc/api';
import { sql } from 'kysely';
import { taughtStudents } from '../../platform/access';
import { forTeacher, found } from '../../platform/routes';
import { ensureCurrent } from '../../platform/versions';

const UNWRITTEN = { text: '', version: '00000000-0000-4000-8000-000000000000' };

/** That of the query's `membership`. */
export const remarkJson = sql<StudentRecord['remark']>`coalesce(
  (
    select json_build_object('text', text, 'version', version) from remark
    where (remark."studentId", remark."classId") = (membership."userId", membership."classId")
  ),
  ${JSON.stringify(UNWRITTEN)}
)`;

export const saveRemark = forTeacher.progress.saveRemark.handler(async ({ context, input }) => {
  const { classId, studentId, text, version } = input;
  await context.db.transaction().execute(async (tx) => {
    await taughtStudents(tx, context.teacher.id)
      .where('class.id', '=', classId)
      .where('user.id', '=', studentId)
      .select('user.id')
      .forNoKeyUpdate('membership')
      .executeTakeFirst()
      .then(found);

    const stored = await tx
      .selectFrom('remark')
      .where((eb) => eb.and({ classId, studentId }))
      .select('version')
      .executeTakeFirst();
    ensureCurrent(stored ?? UNWRITTEN, input);

    await tx
      .insertInto('remark')
      .values({ classId, studentId, text, version })
      .onConflict((row) => row.columns(['studentId', 'classId']).doUpdateSet({ text, version }))
      .execute();
  });
  return {};
});

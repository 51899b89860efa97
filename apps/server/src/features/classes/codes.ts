import { newClassCode } from '@icc/domain';
import { now } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { secureRandom } from '../../platform/secrets';

export const revokeClassCode = (db: Database, classId: string) =>
  db
    .updateTable('classCode')
    .set({ revokedAt: now })
    .where('classId', '=', classId)
    .where('revokedAt', 'is', null)
    .execute();

export async function issueClassCode(db: Database, classId: string): Promise<string> {
  const issued = await db
    .insertInto('classCode')
    .values({ classId, code: newClassCode(secureRandom) })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returning('code')
    .executeTakeFirst();
  return issued?.code ?? issueClassCode(db, classId);
}

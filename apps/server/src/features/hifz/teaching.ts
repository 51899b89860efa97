import { teachersOfClass } from '../../platform/audiences';
import type { Teacher } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';
import { found } from '../../platform/routes';
import type { Services } from '../../platform/services';
import { membersOf } from '../classes/membership';
import { runningClass } from '../classes/taught-class';
import { lockRecords, saveRecord, type HifzRecord } from './record';

export interface Member {
  classId: string;
  studentId: string;
}

export async function announceHifz({ db, bus }: Services, classId: string, studentIds: string[]) {
  bus.announce([...(await teachersOfClass(db, classId)), ...studentIds], { topic: 'hifz' });
}

/** The record lives on after a class ends, and is then no longer its teachers' to see. */
export async function hifzClassOf(db: Database, teacher: Teacher, classId: string) {
  const taught = await runningClass(db, teacher, classId);
  return found(taught.hasHifz ? taught : null);
}

async function ensureMember(db: Database, { classId, studentId }: Member) {
  const member = membersOf(db, classId).where('userId', '=', studentId).select('userId');
  found(await member.executeTakeFirst());
}

/** One change by a teacher of the student's present class. */
export async function asTeacherOf(
  context: Services & { teacher: Teacher },
  member: Member,
  change: (trx: Database, lock: () => Promise<HifzRecord>) => Promise<HifzRecord>,
) {
  const { db, teacher } = context;
  await hifzClassOf(db, teacher, member.classId);
  await ensureMember(db, member);
  await db.transaction().execute(async (trx) => {
    const lock = async () =>
      found((await lockRecords(trx, teacher.instituteId, [member.studentId]))[0]);
    await saveRecord(trx, await change(trx, lock));
  });
  await announceHifz(context, member.classId, [member.studentId]);
  return {};
}

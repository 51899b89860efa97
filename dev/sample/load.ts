import { sql } from 'kysely';
import type { Database } from '../../apps/server/src/platform/database/connect';
import type { Services } from '../../apps/server/src/platform/services';
import { seededRandom } from '../../packages/domain/test/seeded-random';
import { signUpStudent } from '../people';
import type { Inbox } from '../stand-ins/inbox';
import { enrolFamily } from './family';
import { askForDrafts } from './drafts';
import { memorise } from './hifz';
import { giveHomework } from './homework';
import { INSTITUTES } from './institutes';
import { converse } from './messages';
import { planLiveClasses } from './live';
import { openInstitute } from './open-institute';
import { CLASSMATES, EVERYONE, STUDENT } from './people';
import { addStaff } from './staff';
import { fillQueue } from './review';
import { study } from './study';

export async function loadSample(services: Services, inbox: Inbox) {
  const opened = await Promise.all(
    INSTITUTES.map((institute) => openInstitute(services, institute)),
  );

  const students = await Promise.all(
    [STUDENT, ...CLASSMATES].map(async (person, seed) => {
      const student = { ...person, ...(await signUpStudent(services.publicUrl, inbox, person)) };
      const random = seededRandom(seed);
      for (const joined of opened.flat().filter(({ students }) => students.includes(person))) {
        await student.api.classes.joinClass({ studentId: student.id, code: joined.code });
        await study(services.db, student, joined, random);
        await converse(student, joined);
      }
      return student;
    }),
  );
  for (const open of opened.flat()) await giveHomework(services.db, open, students);

  for (const club of opened.flat().filter(({ students }) => !students.includes(STUDENT))) {
    await enrolFamily(services, inbox, club);
    await addStaff(services, club.teacher, club.id);
  }
  for (const [first] of opened) if (first) await planLiveClasses(first.teacher, first.id);
  for (const open of opened.flat()) await fillQueue(services.db, open, students);
  await askForDrafts(services, opened[0]?.[0]);
  for (const open of opened.flat()) if (open.memorises) await memorise(open);
}

/** No transaction can span many requests, so this empty table stands while a load is unfinished. */
const UNFINISHED = 'unfinished_sample';

/** Leaves alone a database in which anyone else has since made an account. */
async function clearUnfinished(db: Database) {
  const { rows } = await sql`select where to_regclass(${UNFINISHED}) is not null`.execute(db);
  if (rows.length === 0) return;

  const emails = EVERYONE.map(({ email }) => email);
  const outsider = await db
    .selectFrom('account')
    .where('email', 'not in', emails)
    .select('id')
    .executeTakeFirst();
  if (!outsider) await sql`truncate institute, account, "rateLimit" cascade`.execute(db);
}

/** Loads the sample into a database that has no institute, or only half of the sample. */
export async function ensureSample(services: Services, inbox: Inbox) {
  const { db } = services;
  await clearUnfinished(db);
  if (await db.selectFrom('institute').select('id').executeTakeFirst()) return;

  await db.schema.createTable(UNFINISHED).ifNotExists().execute();
  await loadSample(services, inbox);
  await db.schema.dropTable(UNFINISHED).execute();
}

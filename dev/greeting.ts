import { formatClassCode } from '@icc/domain';
import type { Database } from '../apps/server/src/platform/database/connect';
import { consoleUrl, isOnLan, places } from './addresses';
import { FAMILY, FAMILY_PIN, FRENCH_TEACHER, STUDENT, TEACHER } from './sample/people';

/** One that the sample student has yet to join, for as long as there is one. */
const classToJoin = (db: Database) =>
  db
    .selectFrom('classCode')
    .innerJoin('class', 'class.id', 'classCode.classId')
    .where('revokedAt', 'is', null)
    .where('archivedAt', 'is', null)
    .orderBy((eb) =>
      eb.exists(
        eb
          .selectFrom('membership')
          .innerJoin('user', 'user.id', 'membership.userId')
          .innerJoin('account', 'account.id', 'user.authSubject')
          .whereRef('membership.classId', '=', 'class.id')
          .where('account.email', '=', STUDENT.email),
      ),
    )
    .orderBy('class.createdAt')
    .select(['code', 'name'])
    .executeTakeFirst();

export async function greeting(db: Database): Promise<string> {
  const open = await classToJoin(db);
  const phone = isOnLan
    ? `${places.student.url.replace('http', 'exp')} in Expo Go`
    : 'run "npm run dev -- --lan" instead';

  return `
  Institute Course Class is running. Ctrl-C stops it.

  Console      ${consoleUrl}/
               ${TEACHER.email}, password ${TEACHER.password}
               ${FRENCH_TEACHER.email} has a second institute, with the same password
  Student app  ${places.student.url} (its first load takes a minute or two to bundle)
               ${STUDENT.email}, password ${STUDENT.password}
               ${FAMILY.email} has two children, with the same password and the PIN ${FAMILY_PIN}
  Class code   ${open ? `${formatClassCode(open.code)} joins ${open.name}` : 'make one in the console'}
  On a phone   ${phone}
  Mail         ${places.inbox.url}
  API          ${places.server.url}/api/openapi.json
`;
}

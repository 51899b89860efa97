import { formatClassCode } from '@icc/domain';
import type { Database } from '../apps/server/src/platform/database/connect';
import { consoleUrl, isOnLan, places } from './addresses';
import { STUDENT, TEACHER } from './sample';

export async function greeting(db: Database): Promise<string> {
  const classes = await db
    .selectFrom('classCode')
    .innerJoin('class', 'class.id', 'classCode.classId')
    .where('revokedAt', 'is', null)
    .orderBy('createdAt')
    .limit(3)
    .select(['code', 'name'])
    .execute();

  const phone = isOnLan
    ? `${places.student.url.replace('http', 'exp')} in Expo Go`
    : 'run "npm run dev -- --lan" instead';

  return `
  Institute Course Class is running. Ctrl-C stops it.

  Console      ${consoleUrl}/
               ${TEACHER.email}, password ${TEACHER.password}
  Student app  ${places.student.url} (its first load takes a minute or two to bundle)
               ${STUDENT.email}, password ${STUDENT.password}
  On a phone   ${phone}
  Mail         ${places.inbox.url}
  API          ${places.server.url}/api/openapi.json

${classes.map(({ code, name }) => `  Class code   ${formatClassCode(code)}  ${name}`).join('\n')}
`;
}

import type { History, Message } from '@icc/api';
import { sql, type Expression } from 'kysely';
import { isoTime } from '../../platform/database/columns';
import type { Operand } from '../../platform/database/prepare';

export const PAGE = 30;

/** Needs a row named `message`. */
export const messageJson = sql<Message>`json_build_object(
  'id', message.id,
  'kind', message.kind,
  'body', message.body,
  'voice', message.voice,
  'tag', message.tag,
  'teacherName', (select "displayName" from "user" as teacher where teacher.id = message."teacherId"),
  'sentAt', ${isoTime(sql.ref('message.sentAt'))}
)`;

/** Cursors are ids, as the gaps between positions would tell a student when classmates write. */
export const positionOf = (messageId: Operand<string | null>) => sql<number>`coalesce(
  (select position from message as cursor where cursor.id = ${messageId}),
  ${sql.lit(Number.MAX_SAFE_INTEGER)}
)`;

/** A thread and its class's announcements, each read from the end of its index. Needs `class`. */
function newest(studentId: Operand<string | null>, before: Operand<string | null>, limit: number) {
  const from = (isInThread: Expression<boolean>) => sql`(
    select * from message
    where message."classId" = class.id and ${isInThread} and message.position < ${positionOf(before)}
    order by message.position desc limit ${sql.lit(limit)}
  )`;
  return sql`(
    ${from(sql`message."studentId" = ${studentId}`)}
    union all ${from(sql`message."studentId" is null`)}
    order by position desc limit ${sql.lit(limit)}
  ) as message`;
}

export const latestMessage = (studentId: Operand) =>
  sql<Message | null>`(select ${messageJson} from ${newest(studentId, null, 1)})`;

/** One more than a page, which tells `toHistory` whether there is another. */
export const messagePage = (studentId: Operand<string | null>, before: Operand<string | null>) =>
  sql<Message[]>`(
    select coalesce(json_agg(${messageJson} order by message.position desc), '[]')
    from ${newest(studentId, before, PAGE + 1)}
  )`;

export const toHistory = (messages: Message[]): History => ({
  messages: messages.slice(0, PAGE),
  hasOlder: messages.length > PAGE,
});

import type { History } from '@icc/api';
import type { QueryFunctionContext } from '@tanstack/react-query';
import type { Student } from './student';

/** What the device holds stays behind the newest page only if they touch, so no gap can open. */
export function withNewest(held: History | undefined, newest: History): History {
  const oldestId = newest.messages.at(-1)?.id;
  const join = held?.messages.findIndex(({ id }) => id === oldestId) ?? -1;
  if (!held || join === -1) return newest;
  return { ...held, messages: [...newest.messages, ...held.messages.slice(join + 1)] };
}

/** A thread as far back as it has been read. Refreshing it fetches one page, however long it is. */
export function threadRead({ reads, cache }: Student, classId: string) {
  const { queryKey, queryFn } = reads.thread(classId);
  return {
    queryKey,
    queryFn: async (context: QueryFunctionContext) => {
      const newest = await queryFn(context);
      return withNewest(await cache.peek(queryKey), newest);
    },
  };
}

export async function fetchOlder({ id, client, reads, cache }: Student, classId: string) {
  const { queryKey } = reads.thread(classId);
  const before = (await cache.peek(queryKey))?.messages.at(-1)?.id;
  const older = await client.api.messages.thread({ studentId: id, classId, before });
  await cache.amend(queryKey, (held) =>
    held.messages.at(-1)?.id === before
      ? { ...older, messages: [...held.messages, ...older.messages] }
      : held,
  );
}

/** Puts a sent question in the device's copy of its thread, before it leaves the outbox. */
export async function settleQuestion(student: Student, classId: string, newest: History) {
  const { cache, reads } = student;
  const { queryKey } = reads.thread(classId);
  if (!(await cache.peek(queryKey))) cache.queries.setQueryData(queryKey, newest);
  await cache.amend(queryKey, (held) => withNewest(held, newest));
}

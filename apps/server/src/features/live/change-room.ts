import type { Teacher } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';
import type { Services } from '../../platform/services';
import { announceRoom, enterable, taughtSession } from './sessions';

/** Makes a teacher's change to an open room of theirs, and shows it to everyone there. */
export async function changeRoom(
  context: Services & { teacher: Teacher },
  sessionId: string,
  change: (tx: Database, session: { courseId: string }) => Promise<unknown>,
) {
  const session = enterable(await taughtSession(context.db, context.teacher.id, sessionId));
  await context.db.transaction().execute((tx) => change(tx, session));
  announceRoom(context, sessionId);
  return {};
}

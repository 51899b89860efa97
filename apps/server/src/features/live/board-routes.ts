import { randomUUID } from 'node:crypto';
import type { BoardSource } from '@icc/api';
import type { Block } from '@icc/domain';
import type { Database } from '../../platform/database/connect';
import { forTeacher, found } from '../../platform/routes';
import { passageOf } from '../quran/text';
import { changeRoom } from './change-room';
import { taughtSession } from './sessions';

const routes = forTeacher.live;

/** Only what the class can already open: a draft's pictures and sounds would be refused to them. */
const publishedLesson = (db: Database, courseId: string, lessonId: string) =>
  db
    .selectFrom('lesson')
    .innerJoin('lessonRevision', 'lessonRevision.id', 'lesson.revisionId')
    .where('lesson.id', '=', lessonId)
    .where('lesson.courseId', '=', courseId)
    .where('lesson.archivedAt', 'is', null)
    .select('lessonRevision.blocks')
    .executeTakeFirst()
    .then(found);

async function boardFrom(
  db: Database,
  courseId: string,
  source: BoardSource,
): Promise<Block | null> {
  // Each showing has an id of its own, by which a late pointer is told from a current one.
  const id = randomUUID();
  switch (source.kind) {
    case 'nothing':
      return null;
    case 'passage': {
      const passage = found(await passageOf(source.sura, source.from, source.to));
      return { id, kind: 'quran', passage, caption: {} };
    }
    case 'block': {
      const { blocks } = await publishedLesson(db, courseId, source.lessonId);
      return { ...found(blocks.find((block) => block.id === source.blockId)), id };
    }
  }
}

export const blocksToShow = routes.blocksToShow.handler(
  async ({ context: { db, teacher }, input }) => {
    const { courseId } = await taughtSession(db, teacher.id, input.sessionId);
    return publishedLesson(db, courseId, input.lessonId);
  },
);

export const showOnBoard = routes.showOnBoard.handler(({ context, input: { sessionId, source } }) =>
  changeRoom(context, sessionId, async (tx, { courseId }) =>
    tx
      .updateTable('liveSession')
      .set({ board: await boardFrom(tx, courseId, source), pointer: null })
      .where('id', '=', sessionId)
      .execute(),
  ),
);

export const pointAt = routes.pointAt.handler(({ context, input }) =>
  changeRoom(context, input.sessionId, (tx) =>
    tx
      .updateTable('liveSession')
      .set({ pointer: input.pointer })
      .where('id', '=', input.sessionId)
      .where('boardId', '=', input.boardId)
      .execute(),
  ),
);

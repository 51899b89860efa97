import { revisionContent } from '../../../apps/server/src/features/courses/revisions';
import { STUDENT } from '../../../dev/sample/people';

/** The ids that the sample's screens are found by. */
export async function landmarksOf(db) {
  const all = (table) => db.selectFrom(table).selectAll();
  const first = (query) => query.executeTakeFirstOrThrow();

  const student = await first(all('user').where('displayName', '=', STUDENT.displayName));
  const letters = await first(all('class').where('name', '=', 'Saturday morning'));
  const circle = await first(all('class').where('name', '=', 'Sunday Quran circle'));
  const [handedIn, due] = await all('homework')
    .where('courseId', '=', letters.courseId)
    .orderBy('dueAt')
    .execute();
  const sessions = await all('liveSession')
    .where('classId', '=', letters.id)
    .orderBy('startsAt')
    .execute();
  const handedBack = await first(
    all('attempt').where('classId', '=', letters.id).where('status', '=', 'handedBack'),
  );

  const lessons = [];
  for (const { id: classId, courseId } of [letters, circle]) {
    const rows = all('lesson').where('courseId', '=', courseId).orderBy('position');
    for (const { id, revisionId } of await rows.execute()) {
      const { exercises } = await revisionContent(db, revisionId);
      lessons.push({ id, classId, exercises, path: `/classes/${classId}/lessons/${id}` });
    }
  }

  return {
    ...{ student, letters, circle, handedIn, due, handedBack },
    held: sessions[0],
    coming: sessions.at(-1),
    letterLessons: lessons.filter(({ classId }) => classId === letters.id),
    suraLessons: lessons.filter(({ classId }) => classId === circle.id),
  };
}

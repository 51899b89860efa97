import type { Inputs, MessageTag } from '@icc/api';
import { countOf } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { found } from '../../platform/routes';
import { revisionContent } from '../courses/revisions';
import { exercisesJson } from '../homework/columns';

type Question = Inputs['messages']['askQuestion'];

function placeAmong(exercises: { id: string }[], id: string | undefined) {
  const index = exercises.findIndex((each) => each.id === id);
  return id && index >= 0 ? { id, number: index + 1 } : null;
}

const lessonOf = (db: Database, courseId: string, revisionId: string) =>
  db
    .selectFrom('lessonRevision')
    .innerJoin('lesson', 'lesson.id', 'lessonRevision.lessonId')
    .where('lessonRevision.id', '=', revisionId)
    .where('lesson.courseId', '=', courseId)
    .select((eb) => [
      'lesson.id',
      'lessonRevision.title',
      countOf(
        eb
          .selectFrom('lesson as earlier')
          .where('earlier.courseId', '=', courseId)
          .whereRef('earlier.position', '<', 'lesson.position')
          .where('earlier.revisionId', 'is not', null)
          .where('earlier.archivedAt', 'is', null),
      ).as('earlier'),
    ])
    .executeTakeFirst();

/** Only one that was set to this student, even if it has since been withdrawn. */
const homeworkOf = (db: Database, { classId, studentId }: Question, revisionId: string) =>
  db
    .selectFrom('homeworkRevision')
    .innerJoin('assignment', 'assignment.homeworkId', 'homeworkRevision.homeworkId')
    .where('homeworkRevision.id', '=', revisionId)
    .where('assignment.classId', '=', classId)
    .where((eb) =>
      eb('assignment.studentId', 'is', null).or('assignment.studentId', '=', studentId),
    )
    .select([
      'assignment.homeworkId as id',
      'homeworkRevision.title',
      exercisesJson.as('exercises'),
    ])
    .executeTakeFirst();

export async function tagOf(
  db: Database,
  courseId: string,
  question: Question,
): Promise<MessageTag | null> {
  const { lessonRevisionId, homeworkRevisionId, exerciseId } = question;

  if (homeworkRevisionId) {
    const { id, title, exercises } = found(await homeworkOf(db, question, homeworkRevisionId));
    const exercise = placeAmong(exercises, exerciseId);
    return { type: 'homework', id, number: null, title, exercise };
  }
  if (!lessonRevisionId) return null;

  const { id, title, earlier } = found(await lessonOf(db, courseId, lessonRevisionId));
  const { exercises } = await revisionContent(db, lessonRevisionId);
  const practice = exercises.filter(({ isTest }) => !isTest);
  const exercise = placeAmong(practice, exerciseId);
  return { type: 'lesson', id, number: earlier + 1, title, exercise };
}

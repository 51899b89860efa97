import { outcomeOf, type AnswerOf, type PartMark } from '@icc/domain';
import { sql } from 'kysely';
import { anyOf } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { forTeacher, found } from '../../platform/routes';
import { taughtClass } from '../classes/taught-class';
import { exerciseRevisionJson } from '../courses/exercise-revisions';
import { attemptsWithExercises, toScoredItem } from '../work/attempts';
import { lessonsOf } from './class-lessons';
import { resultOf } from './question-result';

const ifFaulty = <T>(column: string) =>
  sql<T | null>`case when earned < "outOf" then ${sql.ref(column)} end`;

/**
 * One answer from each student to each question: in a test, that of their latest sitting; in
 * practice their first, as they go on until it is right. Answers stay with the class they came from.
 */
const tellingAnswers = (db: Database, classId: string, lessonId: string) =>
  attemptsWithExercises(db)
    .leftJoin('submission', 'submission.id', 'attempt.submissionId')
    .where('attempt.userId', 'in', (eb) =>
      eb.selectFrom('membership').where('membership.classId', '=', classId).select('userId'),
    )
    .where('attempt.classId', '=', classId)
    .where('exerciseRevision.lessonId', '=', lessonId)
    .where('submission.isSurplus', 'is not', true)
    .distinctOn(['attempt.exerciseRevisionId', 'attempt.userId'])
    .orderBy('attempt.exerciseRevisionId')
    .orderBy('attempt.userId')
    .orderBy('submission.receivedAt', 'desc')
    .orderBy('attempt.take')
    .orderBy('attempt.finishedAt')
    .select(['attempt.id', 'exerciseRevisionId', 'take', 'status'])
    .select(['points', 'earned', 'outOf', 'grade', sql<boolean>`answer is null`.as('isBlank')])
    .select([ifFaulty<AnswerOf>('answer').as('answer'), ifFaulty<PartMark[]>('parts').as('parts')])
    .execute();

/** Those now in the lesson, in order, and then the earlier ones among these. */
const questionsOf = (db: Database, lessonId: string, answeredIds: string[]) =>
  db
    .selectFrom('exerciseRevision')
    .innerJoin('lesson', 'lesson.id', 'exerciseRevision.lessonId')
    .leftJoin('lessonExercise as current', (join) =>
      join
        .onRef('current.lessonRevisionId', '=', 'lesson.revisionId')
        .onRef('current.exerciseRevisionId', '=', 'exerciseRevision.id'),
    )
    .where('lesson.id', '=', lessonId)
    .where((eb) =>
      eb('current.position', 'is not', null).or('exerciseRevision.id', '=', anyOf(answeredIds)),
    )
    .orderBy('current.position')
    .orderBy('exerciseRevision.id')
    .select(exerciseRevisionJson.as('exercise'))
    .select(sql<boolean>`current.position is not null`.as('isCurrent'))
    .execute();

export const lessonResults = forTeacher.progress.lessonResults.handler(
  async ({ context: { db, teacher }, input: { classId, lessonId, language } }) => {
    const taught = await taughtClass(db, teacher, classId);
    const lessons = await lessonsOf(db, taught);
    found(lessons.find(({ id }) => id === lessonId));

    const answers = await tellingAnswers(db, classId, lessonId);
    const answeredIds = new Set(answers.map(({ exerciseRevisionId }) => exerciseRevisionId));
    const asked = await questionsOf(db, lessonId, [...answeredIds]);

    const reader = { language, courseLanguage: taught.course.language };
    const questions = asked.map(({ exercise, isCurrent }) => {
      const given = answers
        .filter(({ exerciseRevisionId }) => exerciseRevisionId === exercise.revisionId)
        .map((row) => ({ outcome: outcomeOf(toScoredItem(row)), ...row }));
      return { ...resultOf(exercise, given, reader), isCurrent };
    });
    return { class: taught, lessons, questions };
  },
);

import type { MarkedItem } from '@icc/api';
import { openLessons } from '../../platform/access';
import { forStudent, found } from '../../platform/routes';
import { joinedClassJson } from '../classes/columns';
import { toMarkedItem } from './attempts';
import { itemsOfSubmissions, submissionColumns, triesLeft } from './submissions';

/** Keeps the verdicts on what the student gave, and nothing about what they should have given. */
const withoutRightAnswer = ({ exercise, attempt }: MarkedItem): MarkedItem => ({
  exercise: { ...exercise, key: null },
  attempt: {
    ...attempt,
    parts: attempt.parts.flatMap(({ id, verdict }) =>
      verdict === 'missed' ? [] : { id, verdict },
    ),
  },
});

/** A test's right answer shows once the student can no longer answer that question. */
export const asStudentMaySee = (item: MarkedItem, tries: number): MarkedItem =>
  item.exercise.isTest && (tries > 0 || item.attempt.status === 'handedBack')
    ? withoutRightAnswer(item)
    : item;

export const correctedTest = forStudent.work.correctedTest.handler(
  async ({ context: { db }, input }) => {
    const row = found(
      await openLessons(db, input.studentId)
        .innerJoin('lessonRevision as seen', 'seen.lessonId', 'lesson.id')
        .innerJoin('submission', 'submission.lessonRevisionId', 'seen.id')
        .innerJoin('progress', 'progress.lessonId', 'lesson.id')
        .where('class.id', '=', input.classId)
        .where('submission.id', '=', input.submissionId)
        .where('submission.userId', '=', input.studentId)
        .where('progress.userId', '=', input.studentId)
        .select([
          joinedClassJson.as('class'),
          'seen.lessonId',
          'seen.title',
          triesLeft.as('triesLeft'),
        ])
        .select(submissionColumns)
        .executeTakeFirst(),
    );

    const items = (await itemsOfSubmissions(db, [row.id])).map(toMarkedItem);
    return {
      ...row,
      submission: row,
      items: items.map((item) => asStudentMaySee(item, row.triesLeft)),
    };
  },
);

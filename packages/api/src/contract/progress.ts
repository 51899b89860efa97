import { flag, LIMITS, list, record, uuid, type LessonStatus } from '@icc/domain';
import { mixed } from 'yup';
import { rows, titleSchema } from './fields';
import { done, route } from './route';
import { joinedClassSchema, lessonProgressSchema, memberSchema, taughtClassSchema } from './shapes';
import { input, output } from './standard-schema';

/** A tuple, because a table has thousands. Null is a lesson not started. */
export type ProgressCell =
  | [status: Exclude<LessonStatus, 'notStarted'>, score: number | null, awaitsTeacher: boolean]
  | null;

export const progress = {
  /** Merged by union, so a repeat changes nothing. With no ids, it only starts the lesson. */
  viewBlocks: route('POST', '/students/{studentId}/progress', 'Record the blocks that were seen')
    .input(
      input({
        studentId: uuid(),
        classId: uuid(),
        lessonRevisionId: uuid(),
        blockIds: list(uuid(), LIMITS.blocksPerLesson),
      }),
    )
    .output(done),

  progressForUser: route('GET', '/students/{studentId}/progress', "A student's own progress")
    .input(input({ studentId: uuid() }))
    .output(
      output({ classes: rows(joinedClassSchema.shape({ lessons: rows(lessonProgressSchema) })) }),
    ),

  progressTable: route('GET', '/classes/{classId}/progress', 'Every student in every lesson')
    .input(input({ classId: uuid() }))
    .output(
      output({
        class: taughtClassSchema,
        lessons: rows(record({ id: uuid(), title: titleSchema, hasTest: flag() })),
        students: rows(
          memberSchema.shape({
            /** One for each lesson, in the same order. */
            cells: mixed<ProgressCell[]>().required(),
          }),
        ),
      }),
    ),
};

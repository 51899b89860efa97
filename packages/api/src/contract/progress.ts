import { LIMITS, list, uuid } from '@icc/domain';
import { rows } from './fields';
import { reports } from './reports';
import { done, route } from './route';
import { joinedClassSchema, lessonProgressSchema } from './shapes';
import { input, output } from './standard-schema';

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

  ...reports,
};

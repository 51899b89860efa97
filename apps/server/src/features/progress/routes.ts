import { joinedClasses } from '../../platform/access';
import { prepare } from '../../platform/database/prepare';
import { forStudentInOneTrip } from '../../platform/one-trip';
import { forStudent, found } from '../../platform/routes';
import { joinedClassJson } from '../classes/columns';
import { revisionContent } from '../courses/revisions';
import { announceWork } from '../work/announce';
import { intakeForLesson } from '../work/intake';
import { classRecord } from './class-record';
import { lessonFacts, toLessonProgress } from './lesson-progress';
import { lessonResults } from './lesson-results';
import { recordViews } from './record-views';
import { saveRemark } from './remarks';
import { progressTable } from './table';

const routes = forStudent.progress;

const classesWithLessons = prepare<{ studentId: string }>()((db, arg) =>
  joinedClasses(db, arg('studentId'))
    .orderBy('membership.joinedAt')
    .select([joinedClassJson.as('class'), lessonFacts.as('lessons')]),
);

export const progress = {
  viewBlocks: forStudentInOneTrip.progress.viewBlocks.handler(async ({ context, input }) => {
    const { db } = context;
    const intake = found(await intakeForLesson(context, input));
    const { blocks } = await revisionContent(db, input.lessonRevisionId, intake.keyVersion);
    const blockIds = blocks.map(({ id }) => id).filter((id) => input.blockIds.includes(id));
    await recordViews(db, { ...intake, blockIds });
    announceWork(context, intake);
    return {};
  }),

  progressForUser: routes.progressForUser.handler(async ({ context: { db }, input }) => {
    const rows = await classesWithLessons(db, input);
    return {
      classes: rows.map((row) => ({ ...row.class, lessons: row.lessons.map(toLessonProgress) })),
    };
  }),

  progressTable,
  classRecord,
  saveRemark,
  lessonResults,
};

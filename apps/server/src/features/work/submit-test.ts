import { forStudentInOneTrip } from '../../platform/one-trip';
import { found } from '../../platform/routes';
import { revisionContent } from '../courses/revisions';
import { intakeForLesson } from './intake';
import { receiveSubmission } from './receive-submission';
import { storeSitting } from './store-sitting';

export const submitTest = forStudentInOneTrip.work.submitTest.handler(
  async ({ context, input }) => {
    const { db } = context;
    const { lessonRevisionId } = input;
    const intake = await intakeForLesson(context, input);
    if (!intake) return receiveSubmission(context, input);

    const { exercises } = await revisionContent(db, lessonRevisionId, intake.keyVersion);
    const questions = exercises.filter(({ isTest }) => isTest);
    found(questions[0]);
    return receiveSubmission(context, input, {
      questions,
      store: (marked) => storeSitting(db, { lessonRevisionId, ...intake, ...marked }),
      ...intake,
    });
  },
);

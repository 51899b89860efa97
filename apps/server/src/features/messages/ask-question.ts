import type { Inputs } from '@icc/api';
import { everJoinedClasses } from '../../platform/access';
import type { Database } from '../../platform/database/connect';
import type { RateLimit } from '../../platform/rate-limits';
import { forStudent, found } from '../../platform/routes';
import { closingTime, finishTime, takesWork } from '../work/delivery';
import { announceMessage, storeMessage } from './send';
import { ownHistory } from './student-routes';
import { tagOf } from './tags';

type Question = Inputs['messages']['askQuestion'];

/** The outbox holds on to any more, and sends them afterwards. */
const QUESTIONS: RateLimit = { name: 'question', times: 60, minutes: 10 };

/** An offline phone knows nothing of a move or the term's end, so only a removal stops new questions. */
const classTakingQuestion = (db: Database, question: Question) =>
  everJoinedClasses(db, question.studentId)
    .where('class.id', '=', question.classId)
    .where(takesWork(closingTime()))
    .where((eb) =>
      eb('membership.status', '!=', 'removed').or('membership.endedAt', '>=', finishTime(question)),
    )
    .select('class.courseId')
    .executeTakeFirst();

export const askQuestion = forStudent.messages.askQuestion.handler(async ({ context, input }) => {
  const { db, rateLimits } = context;
  const { id, classId, studentId } = input;
  const { courseId } = found(await classTakingQuestion(db, input));
  await rateLimits.count(QUESTIONS, studentId);

  const content = { body: input.body.trim(), tag: await tagOf(db, courseId, input) };
  await db
    .transaction()
    .execute((tx) => storeMessage(tx, { id, kind: 'question', classId, studentId, ...content }));
  await announceMessage(context, input);
  return { history: await ownHistory(db, input) };
});

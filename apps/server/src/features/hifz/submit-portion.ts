import { refusal, type Inputs } from '@icc/api';
import { asSent, ayatIn, cite, LANGUAGES, portionExercise, rangesOf } from '@icc/domain';
import { everJoinedClasses } from '../../platform/access';
import { isDuplicate, type Database } from '../../platform/database/connect';
import { forStudent, found } from '../../platform/routes';
import { announceWork } from '../work/announce';
import { markedColumns } from '../work/attempts';
import { closingTime, deliveryColumns, finishTime, takesWork } from '../work/delivery';
import { attachRecordings } from '../work/recordings';
import { ensurePortion, passagesOf, theMushaf } from './mushaf';
import { lockRecords, saveRecord, withPortion } from './record';

type Sent = Inputs['hifz']['submitPortion'];

const closedAt = closingTime('class.hifzEndedAt');

/** Like other work, it is still taken for a while after the class or its memorisation has ended. */
const intakeFor = (db: Database, { studentId, classId }: Sent) =>
  everJoinedClasses(db, studentId)
    .where('class.id', '=', classId)
    .where((eb) => eb('class.hasHifz', 'is', true).or('class.hifzEndedAt', 'is not', null))
    .where(takesWork(closedAt, 'membership.joinedAt'))
    .select([...deliveryColumns(closedAt), 'course.instituteId'])
    .executeTakeFirst();

/** False for one that was stored before. */
async function store(trx: Database, sent: Sent, afterClosing: boolean) {
  const { id, studentId: userId, classId, date, kind } = sent;
  const exercise = portionExercise(id, await Promise.all(sent.parts.map(passagesOf)));
  const marked = await markedColumns(exercise, sent.answer);
  if (!marked.recordingIds) throw refusal('INVALID_INPUT', { path: 'answer', rule: 'required' });

  const whole = rangesOf(ayatIn(sent.parts.flat())).map((await theMushaf()).cited);
  const title = Object.fromEntries(LANGUAGES.map((language) => [language, cite(whole, language)]));
  const isNew = await trx
    .insertInto('sentPortion')
    .values({ id, userId, date, kind, title })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isNew) return false;

  const { revisionId, ...revision } = exercise;
  await trx
    .insertInto('exerciseRevision')
    .values({ ...revision, exerciseId: id, portionId: id, sourceHash: id })
    .execute();
  await trx
    .insertInto('attempt')
    .values({
      ...marked,
      id,
      userId,
      classId,
      afterClosing,
      parts: '[]',
      finishedAt: finishTime(sent),
    })
    .execute();
  return true;
}

/** A portion's id also names its exercise and its attempt, and may be that of some other one. */
function refuseTakenId(error: unknown): never {
  throw isDuplicate(error) ? refusal('NOT_FOUND') : error;
}

export const submitPortion = forStudent.hifz.submitPortion.handler(async ({ context, input }) => {
  const intake = found(await intakeFor(context.db, input));
  await context.db.transaction().execute(async (trx) => {
    const record = found((await lockRecords(trx, intake.instituteId, [input.studentId]))[0]);
    await ensurePortion('parts', input.parts.flat());
    if (!(await store(trx, input, intake.afterClosing).catch(refuseTakenId))) return;
    await saveRecord(trx, withPortion(record, input, asSent));
  });
  await attachRecordings(context, input.studentId);
  announceWork(context, intake);
  return {};
});

import { refusal } from '@icc/api';
import { arePinnedIn, linesOf, mediaIdsIn } from '@icc/domain';
import { forTeacher } from '../../platform/routes';
import { sendVoiceNotes } from '../media/voice-notes';
import { finishTime } from '../work/delivery';
import { addHearing, removeHearing } from './hearing';
import { ensurePortion, passagesOf } from './mushaf';
import { ensurePlanned, replanned, type HifzRecord } from './record';
import { asTeacherOf } from './teaching';

const routes = forTeacher.hifz;

/** Hearing a proposal confirms its day, whose other portions must not shift under the teacher. */
async function confirmedFor(record: HifzRecord, date: string) {
  if (date <= (record.confirmedUntil ?? '')) return record;
  ensurePlanned(record, date);
  return replanned({ ...record, confirmedUntil: date });
}

export const hearPortion = routes.hearPortion.handler(({ context, input }) =>
  asTeacherOf(context, input, async (trx, lock) => {
    const { teacher } = context;
    await ensurePortion('ranges', input.ranges);
    if (!arePinnedIn(linesOf(await passagesOf(input.ranges)), input.pins)) {
      throw refusal('INVALID_INPUT', { path: 'pins', rule: 'recitedWord' });
    }
    const record = await confirmedFor(await lock(), input.date);
    await sendVoiceNotes(trx, teacher, mediaIdsIn(input.pins), { ...input, markId: input.id });
    const how = { teacherId: teacher.id, attemptId: null, recitedAt: finishTime(input) };
    return addHearing(trx, record, { ...input, ...how });
  }),
);

export const undoHearing = routes.undoHearing.handler(({ context, input }) =>
  asTeacherOf(context, input, async (trx, lock) => {
    const record = await lock();
    const hearing = await trx
      .selectFrom('hearing')
      .where((eb) => eb.and({ id: input.id, recordId: record.id, classId: input.classId }))
      .where('attemptId', 'is', null)
      .select('id')
      .executeTakeFirst();
    if (!hearing) return record;
    await trx
      .deleteFrom('voiceNoteRecipient')
      .where((eb) => eb.and({ studentId: input.studentId, markId: hearing.id }))
      .execute();
    return removeHearing(trx, record, hearing.id);
  }),
);

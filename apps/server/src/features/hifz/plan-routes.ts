import { dateIn, dayOf, isSamePortion } from '@icc/domain';
import { changeKnown } from '@icc/hifz';
import { forTeacher } from '../../platform/routes';
import { ensureAyat, ensurePortion, theMushaf } from './mushaf';
import { ensurePlanned } from './record';
import { asTeacherOf } from './teaching';

const routes = forTeacher.hifz;

export const saveHifzPlan = routes.saveHifzPlan.handler(({ context, input }) =>
  asTeacherOf(context, input, async (trx, lock) => {
    const { studentId, plan, known } = input;
    const { sura, aya } = plan.start;
    await ensureAyat('plan.start', [{ sura, from: aya, to: aya }]);
    await ensureAyat('known', [...known.before, ...known.after]);
    await trx
      .insertInto('hifzRecord')
      .values({ userId: studentId, instituteId: context.teacher.instituteId, plan })
      .onConflict((conflict) => conflict.doNothing())
      .execute();

    const record = await lock();
    const day = dayOf(dateIn(record.timeZone));
    return {
      ...record,
      plan,
      cards: changeKnown(await theMushaf(), record.cards, { ...known, day }),
      portions: record.portions.filter(({ isSent, rating }) => isSent || rating),
    };
  }),
);

export const adjustPortion = routes.adjustPortion.handler(({ context, input }) =>
  asTeacherOf(context, input, async (_trx, lock) => {
    const { date, kind, ranges } = input;
    const record = await lock();
    ensurePlanned(record, date);
    await ensurePortion('ranges', ranges ?? []);
    const others = record.adjustments.filter((each) => !isSamePortion(each, input));
    return {
      ...record,
      adjustments: ranges ? [...others, { date, kind, ranges }] : others,
      portions: record.portions.filter((each) => !isSamePortion(each, input)),
    };
  }),
);

import { asSent, isSamePortion } from '@icc/domain';
import type { Student } from '../student';
import type { Write } from '../writes';
import { amendHomeCards } from './home';

/** Marks a portion as sent in the device's copy of Home, before it leaves the outbox. */
export const settlePortion = (student: Student, { payload }: Write<'submitPortion'>) =>
  amendHomeCards(student, (card) => {
    if (card.id !== payload.classId || !card.hifz) return card;
    const portions = card.hifz.portions.map((each) =>
      isSamePortion(each, payload) ? asSent(each) : each,
    );
    return { ...card, hifz: { ...card.hifz, portions } };
  });

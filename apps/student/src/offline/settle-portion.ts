import { asSent, isSamePortion } from '@icc/domain';
import type { HomeClass } from './reads';
import type { Student } from './student';
import type { Write } from './writes';

/** Marks a portion as sent in the device's copy of Home, before it leaves the outbox. */
export async function settlePortion(
  { cache, reads }: Student,
  { payload }: Write<'submitPortion'>,
) {
  function withSent(card: HomeClass): HomeClass {
    if (card.id !== payload.classId || !card.hifz) return card;
    const portions = card.hifz.portions.map((each) =>
      isSamePortion(each, payload) ? asSent(each) : each,
    );
    return { ...card, hifz: { ...card.hifz, portions } };
  }
  await cache.amend(reads.home().queryKey, (home) => ({
    ...home,
    classes: home.classes.map(withSent),
  }));
}

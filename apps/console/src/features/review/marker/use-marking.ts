import type { Marking, ReviewItem } from '@icc/api';
import { isSameWord, type Correction, type RecitedWord } from '@icc/domain';
import { entryOf, type Desk } from '../../desk/desk';
import { useDesk } from '../../desk/desk-provider';
import { keyOf, pendingFor } from '../../desk/writes';
import { UNMARKED, useDraft } from './use-draft';
import { useKeyedState } from './use-keyed-state';

function lastGiven({ outbox }: Desk, item: ReviewItem): Marking {
  const unsent = pendingFor(outbox.items(), entryOf(item)).at(-1);
  return unsent?.type === 'grade' ? unsent.marking : (item.attempt.feedback ?? UNMARKED);
}

/** What the teacher is saying about one take. */
export function useMarking(item: ReviewItem) {
  const desk = useDesk();
  const takeKey = keyOf(entryOf(item));
  const [initial] = useKeyedState(takeKey, () => lastGiven(desk, item));
  const draft = useDraft(takeKey, initial);
  const { marking, latest, addPin, changePin, openPinId, openPin } = draft;

  return {
    ...draft,
    takeKey,
    /** Full marks until the teacher says otherwise, so that a plain pass is one key. */
    shownGrade: marking.grade ?? item.autoScore ?? item.exercise.points,
    addGeneralPin: () => openPin(addPin({})),

    pinWord: (word: RecitedWord, atMs: number | null) =>
      openPin(marking.pins.find((pin) => isSameWord(word, pin.word))?.id ?? addPin({ word, atMs })),

    /** Fills the pin that has just been made, or else speaks of the answer as a whole. */
    attach: (correction: Correction) => {
      const blank = marking.pins.find(({ id, text, voice }) => id === openPinId && !text && !voice);
      if (blank) changePin(blank.id, correction);
      else addPin(correction);
      openPin(undefined);
    },

    finished(isHandedBack: boolean): Marking {
      const untouched = item.autoScore === null ? item.exercise.points : null;
      const { grade, text, voice, pins } = latest();
      return { text, voice, pins, isHandedBack, grade: isHandedBack ? null : (grade ?? untouched) };
    },
  };
}

export type MarkingInHand = ReturnType<typeof useMarking>;

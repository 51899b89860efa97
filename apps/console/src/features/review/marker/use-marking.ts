import type { Marking, ReviewItem } from '@icc/api';
import { isSameWord, LIMITS, type Correction, type Pin, type RecitedWord } from '@icc/domain';
import { useState } from 'react';
import { useStore } from 'zustand';
import { newId } from '../../../platform';
import { entryOf, type Desk } from '../desk/desk';
import { useDesk } from '../desk/desk-provider';
import { keyOf, pendingFor } from '../desk/writes';

const UNMARKED: Marking = { grade: null, isHandedBack: false, text: '', voice: null, pins: [] };
const UNSAID = { category: 'pronunciation', rule: null, text: '', voice: null } as const;

function lastGiven({ outbox }: Desk, item: ReviewItem): Marking {
  const unsent = pendingFor(outbox.items(), entryOf(item)).at(-1);
  return unsent?.type === 'grade' ? unsent.marking : (item.attempt.feedback ?? UNMARKED);
}

/** What the teacher is saying about one take. It is kept in the browser at every change. */
export function useMarking(item: ReviewItem) {
  const desk = useDesk();
  const take = entryOf(item);
  const [initial] = useState(() => lastGiven(desk, item));
  const [openPinId, openPin] = useState<string>();
  const marking = useStore(desk.drafts, (drafts) => drafts[keyOf(take)]) ?? initial;

  // A voice note arrives after the render that began it, so changes start from the store.
  const latest = () => desk.drafts.getState()[keyOf(take)] ?? initial;
  const change = (changed: Partial<Marking>) => desk.setDraft(take, { ...latest(), ...changed });
  const changePin = (id: string, changed: Partial<Pin>) =>
    change({
      pins: latest().pins.map((pin) => (pin.id === id ? { ...pin, ...changed, id } : pin)),
    });

  function addPin(details: Partial<Pin>) {
    const { pins } = latest();
    const pin = { ...UNSAID, word: null, atMs: null, ...details, id: newId() };
    if (pins.length < LIMITS.pins) change({ pins: [...pins, pin] });
    return pin.id;
  }

  return {
    marking,
    change,
    changePin,
    openPinId,
    openPin,
    /** Full marks until the teacher says otherwise, so that a plain pass is one key. */
    shownGrade: marking.grade ?? item.autoScore ?? item.exercise.points,
    addGeneralPin: () => openPin(addPin({})),
    removePin: (id: string) => change({ pins: latest().pins.filter((pin) => pin.id !== id) }),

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

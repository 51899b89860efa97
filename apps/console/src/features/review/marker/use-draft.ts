import type { Marking } from '@icc/api';
import { LIMITS, type Pin } from '@icc/domain';
import { useStore } from 'zustand';
import { newId } from '../../../platform';
import { useDesk } from '../../desk/desk-provider';
import { useKeyedState } from './use-keyed-state';

export const UNMARKED: Marking = {
  grade: null,
  isHandedBack: false,
  text: '',
  voice: null,
  pins: [],
};
const UNSAID = { category: 'pronunciation', rule: null, text: '', voice: null } as const;

/** What the teacher is saying about one recitation or answer. It is kept in the browser at every change. */
export function useDraft(key: string, initial: Marking) {
  const { drafts } = useDesk();
  const [openPinId, openPin] = useKeyedState<string | undefined>(key, () => undefined);
  const marking = useStore(drafts, (held) => held[key]) ?? initial;

  // A voice note arrives after the render that began it, so changes start from the store.
  const latest = () => drafts.getState()[key] ?? initial;
  const change = (changed: Partial<Marking>) =>
    void drafts.setState({ [key]: { ...latest(), ...changed } });
  const changePin = (id: string, changed: Partial<Pin>) =>
    change({
      pins: latest().pins.map((pin) => (pin.id === id ? { ...pin, ...changed, id } : pin)),
    });
  const removePin = (id: string) => change({ pins: latest().pins.filter((pin) => pin.id !== id) });

  function addPin(details: Partial<Pin>) {
    const { pins } = latest();
    const pin = { ...UNSAID, word: null, atMs: null, ...details, id: newId() };
    if (pins.length < LIMITS.pins) change({ pins: [...pins, pin] });
    return pin.id;
  }

  return { marking, latest, change, addPin, changePin, removePin, openPinId, openPin };
}

export type DraftInHand = ReturnType<typeof useDraft>;

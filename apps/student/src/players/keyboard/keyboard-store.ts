import type { RefObject } from 'react';
import type { TextInput } from 'react-native';
import { create } from 'zustand';

export interface KeyboardField {
  input: TextInput | null;
  type: (key: string) => void;
  /** A phone chooses its keyboard only when a field takes the focus. */
  refocus: () => void;
}

type FieldRef = RefObject<KeyboardField | null>;

interface KeyboardState {
  /** Chosen over the system's keyboard. The choice lasts from one exercise to the next. */
  isChosen: boolean;
  /** The fields on screen. */
  fields: FieldRef[];
  /** The one that last had the focus, and so gets the keys. */
  active: FieldRef | null;
}

export const useKeyboard = create<KeyboardState>(() => ({
  isChosen: false,
  fields: [],
  active: null,
}));

export const useIsKeyboardOpen = () =>
  useKeyboard(({ isChosen, active }) => isChosen && active !== null);

export function attachField(field: FieldRef) {
  useKeyboard.setState(({ fields }) => ({ fields: [...fields, field] }));
  return () =>
    useKeyboard.setState(({ fields, active }) => ({
      fields: fields.filter((other) => other !== field),
      active: active === field ? null : active,
    }));
}

export const activeField = () => useKeyboard.getState().active?.current;

export const putKeyboardAway = () => useKeyboard.setState({ active: null });

export const setKeyboardOpen = (isChosen: boolean) =>
  useKeyboard.setState(({ fields, active }) => ({ isChosen, active: active ?? fields[0] ?? null }));

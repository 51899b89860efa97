import type { RefObject } from 'react';
import { create } from 'zustand';

export interface KeyboardField {
  type: (key: string) => void;
  /** A phone chooses its keyboard only when a field takes the focus. */
  refocus: () => void;
}

type FieldRef = RefObject<KeyboardField | null>;

interface KeyboardState {
  /** It stays as the student left it, from one exercise to the next. */
  isOpen: boolean;
  /** The fields on screen. Keys go to the first. */
  fields: FieldRef[];
}

export const useKeyboard = create<KeyboardState>(() => ({ isOpen: false, fields: [] }));

const othersThan = (field: FieldRef) =>
  useKeyboard.getState().fields.filter((other) => other !== field);

export function attachField(field: FieldRef) {
  useKeyboard.setState({ fields: [...othersThan(field), field] });
  return () => useKeyboard.setState({ fields: othersThan(field) });
}

export const activateField = (field: FieldRef) =>
  useKeyboard.setState({ fields: [field, ...othersThan(field)] });

export const activeField = () => useKeyboard.getState().fields[0]?.current;

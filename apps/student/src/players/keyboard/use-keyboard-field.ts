import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { TextInput, TextInputSelectionChangeEvent } from 'react-native';
import { editText, type Selection } from './edit-text';
import { attachField, useKeyboard, type KeyboardField } from './keyboard-store';

interface Options {
  value: string;
  onChange: (text: string) => void;
  maxLength: number;
}

/** The props of an input that the on-screen Arabic keyboard can type in. */
export function useKeyboardField({ value, onChange, maxLength }: Options) {
  const isChosen = useKeyboard((keyboard) => keyboard.isChosen);
  const input = useRef<TextInput>(null);
  const field = useRef<KeyboardField>(null);
  const cursor = useRef<Selection>({ start: value.length, end: value.length });
  // Set only after one of our keys: a cursor that is always controlled fights the system's keyboard.
  const [selection, setSelection] = useState<Selection>();

  useImperativeHandle(field, () => ({
    input: input.current,
    type(key) {
      const edited = editText(value, cursor.current, key);
      if (edited.text.length > maxLength) return;
      cursor.current = { start: edited.cursor, end: edited.cursor };
      setSelection(cursor.current);
      onChange(edited.text);
    },
    refocus() {
      input.current?.blur();
      input.current?.focus();
      setSelection({ ...cursor.current });
    },
  }));

  useEffect(() => attachField(field), []);

  return {
    ref: input,
    value,
    maxLength,
    selection,
    inputMode: isChosen ? 'none' : 'text',
    onFocus: () => useKeyboard.setState({ active: field }),
    onChangeText: (text: string) => {
      setSelection(undefined);
      onChange(text);
    },
    onSelectionChange: ({ nativeEvent }: TextInputSelectionChangeEvent) => {
      cursor.current = nativeEvent.selection;
      setSelection(undefined);
    },
  } as const;
}

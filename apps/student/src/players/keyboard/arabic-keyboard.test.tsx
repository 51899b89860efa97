import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { practised } from '../../../test/lessons';
import { play, tap, type } from '../../../test/play';
import { BACKSPACE, editText } from './edit-text';
import { useKeyboard } from './keyboard-store';

beforeEach(() => useKeyboard.setState({ isChosen: false }));

const blank = (number) => screen.getByLabelText(`Blank ${number}`);

test("it takes the place of the system's keyboard while it is open", async () => {
  await play(practised('fillBlanks'));
  await tap('button', 'Arabic keyboard', 'ب', 'Fatha');
  expect(blank(1)).toHaveDisplayValue('ب\u064e');
  expect(blank(1)).toHaveProp('inputMode', 'none');

  await tap('button', 'Arabic keyboard');
  expect(screen.queryByRole('button', { name: 'Fatha' })).toBeNull();
  expect(blank(1)).toHaveProp('inputMode', 'text');
});

test('a key goes to the cursor of the field in focus', async () => {
  await play(practised('fillBlanks'));
  await type('Blank 2', 'كاب');
  fireEvent(blank(2), 'focus');
  fireEvent(blank(2), 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });
  await tap('button', 'Arabic keyboard', 'ت', 'Damma', 'Delete');

  expect(blank(2)).toHaveDisplayValue('كتاب');
  expect(blank(1)).toHaveDisplayValue('');
});

test('it is not offered where there is nothing to type', async () => {
  await play(practised('trueFalse'));
  expect(screen.queryByRole('button', { name: 'Arabic keyboard' })).toBeNull();
});

test('backspace undoes a key, wherever the cursor is', () => {
  const text = fc.string({ unit: 'binary' });
  const at = (cursor) => ({ start: cursor, end: cursor });
  fc.assert(
    fc.property(text, text, fc.constantFrom('ب', '\u0651', ' ', '𞸁'), (before, after, key) => {
      const typed = editText(before + after, at(before.length), key);
      expect(editText(typed.text, at(typed.cursor), BACKSPACE)).toEqual({
        text: before + after,
        cursor: before.length,
      });
    }),
  );
});

test('a key replaces a selection, made in either direction', () => {
  expect(editText('كتاب', { start: 3, end: 1 }, 'ل')).toEqual({ text: 'كلب', cursor: 2 });
  expect(editText('كتاب', { start: 1, end: 3 }, BACKSPACE)).toEqual({ text: 'كب', cursor: 1 });
});

import { newBlock } from './content/blocks';
import { pointableLines } from './live';

test('a pause sign is pointed at with its word, and a blank line not at all', () => {
  const block = { ...newBlock('arabicText', 'a'), text: 'لَا رَيْبَ ۛ فِيهِ\n\nهُدًى' };
  expect(pointableLines(block)).toEqual([['لَا', 'رَيْبَ ۛ', 'فِيهِ'], ['هُدًى']]);
});

test('a grid is pointed at by row and cell', () => {
  const cells = [...'ابت'].map((text) => ({ id: text, text }));
  const block = { ...newBlock('soundGrid', 'a'), columns: 2, cells };
  expect(pointableLines(block)).toEqual([['ا', 'ب'], ['ت']]);
});

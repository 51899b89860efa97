import { expect, test } from 'vitest';
import { cellTexts, retypeCells, typedCells, withRecordingsOf } from './cells';

const cells = ['ba', 'ta', 'tha'].map((text) => ({ id: text, text, audio: `${text}.m4a` }));
const sounds = (typed) => retypeCells(cells, typed, new Map()).map(({ audio }) => audio);

test('recordings follow their cells when cells are added, removed or moved', () => {
  expect(sounds('alif ba ta tha')).toEqual([undefined, 'ba.m4a', 'ta.m4a', 'tha.m4a']);
  expect(sounds('tha ba')).toEqual(['tha.m4a', 'ba.m4a']);
});

test('a cell keeps its recording when its spelling is mended', () => {
  expect(sounds('ba taa tha')).toEqual(['ba.m4a', 'ta.m4a', 'tha.m4a']);
});

test('a cell that is cut and pasted back has its recording again', () => {
  const [cell] = retypeCells([], 'ta', withRecordingsOf(new Map(), cells));
  expect(cell.audio).toBe('ta.m4a');
});

test('commas and pasted tables let a cell hold several words', () => {
  expect(cellTexts('قل هو، الله\tأحد\n')).toEqual(['قل هو', 'الله', 'أحد']);
  expect(cellTexts(typedCells([{ id: 'one', text: 'قل هو' }]))).toEqual(['قل هو']);
});

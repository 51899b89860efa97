import { kinds } from '@icc/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { retyped, sentenceOf, stretchesOf, withGap, withoutGap } from './gapped-text';

function gapped(text, ...words) {
  return words.reduce(
    (content, word) =>
      withGap(content, { start: text.indexOf(word), end: text.indexOf(word) + word.length }),
    retyped(kinds.fillBlanks.blank(), text),
  );
}

const shown = ({ question, key }) =>
  question.pieces
    .map(({ id, text }) => text ?? `[${key.fields.find((field) => field.id === id).accepted}]`)
    .join('');

test.each([
  ['words are added before it', 'so the cat sat', 'so the [cat] sat'],
  ['a word is added after it', 'the cat then sat', 'the [cat] then sat'],
  ['a comma follows it', 'the cat, sat', 'the [cat], sat'],
  ['its word grows', 'the cats sat', 'the [cats] sat'],
  ['its word is mended', 'the cot sat', 'the [cot] sat'],
  ['its word is deleted', 'the  sat', 'the  sat'],
  ['the sentence is replaced', 'a dog ran', 'a dog ran'],
])('a gap follows its word when %s', (_change, typed, expected) => {
  expect(shown(retyped(gapped('the cat sat', 'cat'), typed))).toBe(expected);
});

test('a haraka typed after a gap joins its answer', () => {
  expect(shown(retyped(gapped('ذهب الولد', 'ذهب'), 'ذهبَ الولد'))).toBe('[ذهبَ] الولد');
});

test('a selection loses its spaces, and replaces the gaps under it', () => {
  expect(shown(gapped('the cat sat down', 'cat', ' cat sat '))).toBe('the [cat sat] down');
});

test('other accepted answers stay through an edit, and go with their gap', () => {
  const content = gapped('the cat sat', 'cat');
  const [field] = content.key.fields;
  field.accepted.push('kitten');
  expect(shown(retyped(content, 'the cat sat down'))).toBe('the [cat,kitten] sat down');
  expect(withoutGap(content, field.id).key.fields).toEqual([]);
});

test('the words to click leave out punctuation and pause signs', () => {
  const text = 'لَا رَيْبَ ۛ فِيهِ، هُدًى.';
  const words = stretchesOf(gapped(text)).map(({ start, end }) => text.slice(start, end));
  expect(words).toEqual(['لَا', 'رَيْبَ', 'فِيهِ', 'هُدًى']);
});

test('the sentence always reads exactly as it was typed', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'b', ' ', 'ب', '\u064e', '.'),
    maxLength: 16,
  });
  const step = fc.tuple(text, fc.nat(16), fc.nat(5));
  const staysWhole = fc.property(fc.array(step), (steps) => {
    let content = kinds.fillBlanks.blank();
    for (const [typed, start, length] of steps) {
      content = withGap(retyped(content, typed), { start, end: start + length });
      expect(sentenceOf(content).text).toBe(typed);
    }
  });
  fc.assert(staysWhole, { seed: 19 });
});

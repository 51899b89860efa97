import fc from 'fast-check';
import { fractionOf, problemsOf } from '../../test/marks';
import { samples } from '../../test/samples';
import { seededRandom } from '../../test/seeded-random';
import { ALPHABET, glyphText, OTHER_LETTERS, spell } from '../letters';
import { builtWord, suggestDecoys, wordBuilding, wordBuildingFrom } from './word-building';

const { exercise } = samples.wordBuilding;
const scoreOf = (...order) => fractionOf('wordBuilding', exercise, { order });
const words = fc.string({ unit: fc.constantFrom(...ALPHABET, ...OTHER_LETTERS), minLength: 1 });

test('the total is the longer of the word and the answer', () => {
  expect(scoreOf('sin')).toBe('1/3');
  expect(scoreOf('sin', 'lamAlef', 'mim', 'shin')).toBe('3/4');
});

test('two tiles of one letter in one form are interchangeable', () => {
  const content = wordBuildingFrom({ word: 'بابا', decoys: [] });
  const [a, b, c, d] = wordBuilding.solution(content).order;
  expect(fractionOf('wordBuilding', content, { order: [c, d, a, b] })).toBe('4/4');
});

test('a wrong form stays visibly apart in the built word', () => {
  expect(builtWord(exercise.question, { order: ['sin', 'mim'] })).toBe('سـ\u200cم');
  expect(builtWord(exercise.question, { order: ['sin', 'joinedMim'] })).toBe('سم');
});

test('any word can be built from its tiles, and no decoy is one of them', () => {
  fc.assert(
    fc.property(words, fc.integer(), (word, seed) => {
      const decoys = suggestDecoys(word, seededRandom(seed));
      const content = wordBuildingFrom({ word, decoys }, seededRandom(seed));
      const built = builtWord(content.question, wordBuilding.solution(content));
      expect(built.normalize('NFKC').replaceAll('\u200c', '')).toBe(word);
      for (const decoy of decoys)
        expect(spell(word).map(glyphText)).not.toContain(glyphText(decoy));
    }),
  );
});

test("the number of tiles does not tell the word's length", () => {
  const counts = Array.from(
    { length: 40 },
    (_, seed) => suggestDecoys('قلم', seededRandom(seed)).length,
  );
  expect(new Set(counts)).toEqual(new Set([2, 3, 4, 5]));
});

test.each([
  ['بيت كبير', 'notOneWord'],
  ['house', 'notArabic'],
  ['ب'.repeat(60), 'tooLong'],
])('%s blocks publishing as %s', (word, problem) => {
  expect(problemsOf('wordBuilding', wordBuildingFrom({ word, decoys: [] }))).toEqual([problem]);
});

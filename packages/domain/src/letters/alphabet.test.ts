import { ALPHABET, lookAlikes } from './alphabet';

const choicesFor = (letter) => [letter, ...lookAlikes(letter)].sort();

test('every letter has at least three look-alikes', () => {
  expect(ALPHABET.filter((letter) => lookAlikes(letter).length >= 3)).toHaveLength(28);
});

test('a letter and its look-alikes make the same choices, whichever of them is right', () => {
  for (const letter of ALPHABET) {
    for (const other of lookAlikes(letter)) expect(choicesFor(other)).toEqual(choicesFor(letter));
  }
});

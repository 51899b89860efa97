import { positionAfterEdit } from './words';

test.each([
  ['stays when words are added after it', 'a b c d', 1],
  ['moves on when a word is added before it', 'x a b c', 2],
  ['moves back when a word before it is deleted', 'b c', 0],
  ['stays while its own spelling is corrected', 'a bb c', 1],
  ['keeps to its own word when a like one is added', 'b a b c', 2],
  ['goes with its word', 'a c', null],
  ['goes when the text is replaced', 'x y z', null],
])('a target %s', (_outcome, edited, position) => {
  expect(positionAfterEdit('a b c', edited, 1)).toBe(position);
});

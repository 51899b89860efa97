import { newVeil, nextHidden, revealIn } from './veil';

const LENGTHS = [2, 1, 3];

function stepsFrom(veil) {
  const aya = nextHidden(veil, LENGTHS, veil.at);
  return [veil.shown.join(''), ...(aya < 0 ? [] : stepsFrom(revealIn(veil, aya)))];
}

test('with first words showing, an aya of one word is passed over', () => {
  expect(stepsFrom(newVeil(LENGTHS, 'allButFirst'))).toEqual(['111', '211', '212', '213']);
});

test('revealing goes on from the aya that was tapped, then returns for the rest', () => {
  const tapped = revealIn(newVeil(LENGTHS, 'all'), 2);
  expect(stepsFrom(tapped)).toEqual(['001', '002', '003', '103', '203', '213']);
});

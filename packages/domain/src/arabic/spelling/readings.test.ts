import { matchesText } from '../matches-text';
import { withoutHarakat } from '../signs';
import { IRREGULAR_WORDS } from './irregular-words';
import { readingsOf, SPELLING_RULES } from './readings';

function expectAccepted(written, typed) {
  const vowels = typed === withoutHarakat(typed) ? 'ignored' : 'required';
  expect(matchesText(written, typed, { vowels, spelling: 'exact' })).toBe(true);
  expect(matchesText(typed, written, { vowels, spelling: 'exact' })).toBe(true);
}

test.each(SPELLING_RULES)('$name', ({ example }) => expectAccepted(...example));

test.each(IRREGULAR_WORDS)('the irregular %s may be typed %s', (written, typed) =>
  expectAccepted(written, typed),
);

test('a made-up word that sets off many rules still has few readings', () => {
  expect(readingsOf('ءَابَآءِىلَوٰدتّرءَامسئورءوبِى').length).toBeLessThanOrEqual(12);
});

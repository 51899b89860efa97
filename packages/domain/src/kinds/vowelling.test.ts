import fc from 'fast-check';
import { fractionOf, problemsOf, verdictsOf } from '../../test/marks';
import { DAMMA, FATHA, SHADDA } from '../arabic/signs';
import { HARAKAT } from '../letters';
import { placeHaraka, vowelling, vowellingFrom } from './vowelling';

const written = (text, scope = 'all') => vowelling.solution(vowellingFrom(text, scope));
const scoreOf = (key, answer, scope = 'all') =>
  fractionOf('vowelling', vowellingFrom(key, scope), written(answer, scope));

/** The solution, entered one tap of the on-screen harakat at a time. */
const tappedOut = (content) =>
  vowelling
    .solution(content)
    .letters.flatMap(({ id, harakat }) =>
      HARAKAT.filter(({ sign }) => harakat.includes(sign)).map(({ sign }) => ({ id, sign })),
    )
    .reduce((answer, { id, sign }) => placeHaraka(answer, id, sign), { letters: [] });

test('a letter needs both its shadda and its vowel, in either order', () => {
  expect(scoreOf(`عَل${SHADDA}${FATHA}مَ`, `عَل${FATHA}${SHADDA}مَ`)).toBe('3/3');
  expect(scoreOf('عَلَّمَ', 'عَلَمَ')).toBe('2/3');
});

test('a vowel on a letter that has none counts against the answer', () => {
  expect(scoreOf('قَالَ', 'قَاُلَ')).toBe('2/3');
  expect(verdictsOf('vowelling', vowellingFrom('قَالَ', 'all'), written('قَاُل'))).toEqual({
    0: 'right',
    1: 'wrong',
    2: 'missed',
  });
});

test('a sign that goes without saying costs nothing where the key leaves it out', () => {
  expect(scoreOf('مِن', 'مِنْ')).toBe('1/1');
  expect(scoreOf('الكِتابُ', 'اَلْكِتَابُ')).toBe('2/2');
  expect(scoreOf('قَالُوا', 'قَالُوْا')).toBe('2/2');
});

test('a sukun on the silent lam is a mistake', () => {
  expect(scoreOf('الشَّمْسُ', 'الْشَّمْسُ')).toBe('3/4');
});

test('tanwin is right on the alef or before it', () => {
  const onAlef = placeHaraka(written('بَابا'), '3', '\u064b');
  expect(scoreOf('بَاباً', 'بَابًا')).toBe('2/2');
  expect(fractionOf('vowelling', vowellingFrom('بَابًا', 'all'), onAlef)).toBe('2/2');
});

test('for endings, all is given but the last vowel of each word', () => {
  const { question } = vowellingFrom('يُحِبُّ الوَلَدُ كِتَابًا.', 'endings');
  expect(question.text).toBe('يُحِبّ الوَلَد كِتَابا.');
  expect(scoreOf('يُحِبُّ الوَلَدُ كِتَابًا', 'يُحِبُّ الوَلَدَ كِتَابًا', 'endings')).toBe('2/3');
});

test.each([
  ['a dagger alef and alef wasla', 'بِسْمِ ٱللَّهِ ٱلرَّحْمَـٰنِ ٱلرَّحِيمِ'],
  ['pause signs and a merging shadda', 'ذَٰلِكَ ٱلْكِتَـٰبُ لَا رَيْبَ ۛ فِيهِ ۛ هُدًى لِّلْمُتَّقِينَ'],
  ['a small waw and a small mim', 'وَلَمْ يَكُن لَّهُۥ كُفُوًا أَحَدٌۢ'],
  ['a floating hamza', 'يَوْمَ لَا تَمْلِكُ نَفْسٌ لِّنَفْسٍ شَيْـًٔا ۖ وَٱلْأَمْرُ يَوْمَئِذٍ لِّلَّهِ'],
  ['a hamza on a dagger alef', 'وَإِذْ قَتَلْتُمْ نَفْسًا فَٱدَّٰرَْٰٔتُمْ فِيهَا'],
  ['silent letters and madd signs', 'إِلَّا ٱلَّذِينَ ءَامَنُوا۟ وَعَمِلُوا۟ ٱلصَّـٰلِحَـٰتِ'],
])('Uthmani text with %s is rebuilt sign for sign from the on-screen harakat', (_signs, aya) => {
  for (const scope of ['all', 'endings']) {
    const content = vowellingFrom(aya, scope);
    expect(vowelling.summarise(content.question, tappedOut(content))).toBe(aya);
  }
});

test("the King Fahd encoding's sukun and open tanwin are answered with the usual signs", () => {
  expect(scoreOf('قُل\u06e1 أَحَد\u065e', 'قُلْ أَحَدٌ')).toBe('5/5');
});

test('whatever a teacher types, full marks are within reach and no letter changes', () => {
  const signs = HARAKAT.map(({ sign }) => sign);
  const unit = fc.constantFrom(
    ...'بلاىوةٱءـۦ  ،x',
    ...signs,
    '\u0670',
    '\u0654',
    '\u06df',
    '\u06d6',
  );
  const lettersOf = (text) => text.replace(/\P{L}/gu, '');
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 30 }),
      fc.constantFrom('all', 'endings'),
      (typed, scope) => {
        const content = vowellingFrom(typed, scope);
        fc.pre(problemsOf('vowelling', content).length === 0);
        expect(fractionOf('vowelling', content, tappedOut(content))).toMatch(/^(\d+)\/\1$/);
        expect(lettersOf(content.question.text)).toBe(lettersOf(typed));
      },
    ),
    {
      numRuns: 500,
      examples: [
        ['با\u064b\u0651', 'endings'],
        ['بٱ\u0652ى\u064b', 'all'],
      ],
    },
  );
});

test('a second vowel replaces the first, and a second tap takes a sign off', () => {
  const after = (...signs) =>
    signs.reduce((answer, sign) => placeHaraka(answer, '0', sign), null).letters;
  expect(after(FATHA, SHADDA, DAMMA)).toEqual([{ id: '0', harakat: SHADDA + DAMMA }]);
  expect(after(FATHA, FATHA)).toEqual([]);
  expect(after(FATHA, SHADDA, null)).toEqual([]);
});

test('a text without harakat blocks publishing', () => {
  expect(problemsOf('vowelling', vowellingFrom('كتب', 'all'))).toEqual(['noHarakat']);
});

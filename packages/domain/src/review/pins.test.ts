import fc from 'fast-check';
import { recitationFrom } from '../kinds';
import { momentAround, recitedLines } from './pins';

const passage = {
  sura: 112,
  suraName: { arabic: 'الإخلاص', latin: 'Al-Ikhlas' },
  ayat: [
    { number: 1, text: 'قُلْ هُوَ ٱللَّهُ أَحَدٌ' },
    { number: 2, text: 'ٱللَّهُ ٱلصَّمَدُ' },
  ],
};

const recitation = (hideText) => ({
  kind: 'recitation',
  ...recitationFrom({ passage, text: '', hideText }),
});

test('a word that comes twice in a passage is two words, each with its sura, aya and position', () => {
  const repeated = recitedLines(recitation(false))
    .flat()
    .filter(({ text }) => text === 'ٱللَّهُ');
  expect(repeated).toMatchObject([
    { sura: 112, aya: 1, position: 2 },
    { sura: 112, aya: 2, position: 0 },
  ]);
});

test('words recited from memory come only with the key', () => {
  expect(recitedLines(recitation(true))).toHaveLength(2);
  expect(recitedLines({ ...recitation(true), key: null })).toEqual([]);
});

test('a moment is never empty, and lies within its recording', () => {
  fc.assert(
    fc.property(fc.nat(200_000), fc.integer({ min: 1, max: 180_000 }), (atMs, durationMs) => {
      const { fromMs, untilMs } = momentAround(atMs, { durationMs });
      return 0 <= fromMs && fromMs <= atMs && fromMs < untilMs && untilMs <= durationMs;
    }),
  );
});

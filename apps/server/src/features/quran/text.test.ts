import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { allSuras, passageOf, search } from './text';

test("the text is Tanzil's Uthmani 1.1, unchanged", async () => {
  const texts = (await allSuras()).flatMap(({ ayat }) => ayat.map(({ text }) => text));
  expect(texts).toHaveLength(6236);
  expect(createHash('sha256').update(texts.join('\n')).digest('hex')).toBe(
    '3a802babd61fd0835121feea6c054e16df4809417968e1f7b58aa18cdbae6e66',
  );
});

test('a passage must lie within its sura', async () => {
  expect((await passageOf(1, 6, 7)).ayat.map(({ number }) => number)).toEqual([6, 7]);
  expect(await passageOf(1, 6, 8)).toBeNull();
  expect(await passageOf(1, 3, 2)).toBeNull();
});

test.each([
  ['الحمد لله رب العالمين', '1:2'],
  ['قل هو الله احد', '112:1'],
  ['لا تأخذه سنة ولا نوم', '2:255'],
  ['يا أيها الكافرون', '109:1'],
  ['الذین یؤمنون بالغیب ویقیمون الصلاۃ', '2:3'],
])('%s, in everyday spelling, finds %s first', async (words, reference) => {
  const [{ sura, ayat }] = await search(words);
  expect(`${sura}:${ayat[0].number}`).toBe(reference);
});

test('words with no letters find nothing', async () => {
  expect(await search('؟ َ')).toEqual([]);
});

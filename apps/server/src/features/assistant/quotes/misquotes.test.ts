import { exerciseProblems, passageText } from '@icc/domain';
import { expect, test } from 'vitest';
import { addVowels, choose, fillGaps, prose, recall } from '../../../../../../dev/lessons';
import { allSuras, passageOf } from '../../quran/text';
import { misquotesIn, withVerifiedText } from './misquotes';

const flagged = async (text) =>
  (await misquotesIn({ text })).map(({ citation }) => `${citation.sura}:${citation.from}`);

const someAyat = (await allSuras()).flatMap(({ ayat }) => ayat).filter((_aya, at) => at % 20 === 0);

test.each([
  ['a wrong last word', 'قل هو الله واحد', ['112:1']],
  ['a wrong middle word', 'إنا منحناك الكوثر', ['108:1']],
  ['a missing word', 'ولم يكن كفوا أحد', ['112:4']],
  ['an added word', 'إياك نعبد ربنا وإياك نستعين', ['1:5']],
  ['a wrong vowel', 'قُلْ هُوَ ٱللَّهَ أَحَدٌ', ['112:1']],
  ['everyday spelling', 'الحمد لله رب العالمين', ['1:2']],
  ['part of a long aya', 'لا تأخذه سنة ولا نعاس له ما في السماوات', ['2:255']],
  ['an aya inside English', 'Say قل أعوذ برب الفلق, slowly.', ['113:1']],
  ['an aya inside Arabic', 'احفظوا يا أبنائي قوله تعالى قل أعوذ برب الناس قبل الحصة', ['114:1']],
  ['two ayat run together', 'لم يلد ولم يولد ولم يكن له كفوا أحد', ['112:3', '112:4']],
])('%s is flagged', async (_case, text, ayat) => {
  expect(await flagged(text)).toEqual(ayat);
});

test.each([
  'السلام عليكم ورحمة الله وبركاته',
  'نلتقي يوم السبت إن شاء الله',
  'جزاكم الله خيرا وبارك الله فيكم',
  'ذهب الولد إلى المدرسة في الصباح ثم رجع إلى البيت',
  'اقرأ السورة ثلاث مرات ثم أجب عن الأسئلة التي في آخر الدرس',
  'براہ کرم جمعہ تک اپنا سبق یاد کر لیں',
])('"%s" is left alone', async (text) => {
  expect(await flagged(text)).toEqual([]);
});

test('the verified text is never flagged, as an aya or as a whole sura', async () => {
  const suras = await Promise.all([passageOf(1, 1, 7), passageOf(55, 1, 78), passageOf(109, 1, 6)]);
  expect(await misquotesIn([someAyat, suras.map((sura) => ({ text: passageText(sura) }))])).toEqual(
    [],
  );
});

test('an aya with one word replaced is flagged, and correcting it leaves nothing to flag', async () => {
  const spoilt = someAyat
    .map(({ text }) => text.split(' '))
    .filter((words) => words.length > 5)
    .map((words) => ({ text: words.with(3, 'حاسوب').join(' ') }));
  const missed = [];
  for (const aya of spoilt) {
    const [misquote] = await misquotesIn(aya);
    const corrected = await withVerifiedText(aya, misquote?.written);
    if (corrected.text.includes('حاسوب') || (await flagged(corrected.text)).length > 0)
      missed.push(aya);
  }
  expect(missed).toEqual([]);
});

test('a misquote is found and corrected across bold words, gaps, choices and vowelling', async () => {
  const written = 'قُلْ هُوَ اللهُ وَاحِدٌ';
  const exercises = [
    fillGaps({}, written, ['هو']),
    addVowels({}, written),
    choose({ en: 'Which?' }, { right: [written], wrong: ['باب'] }),
  ];
  for (const item of [prose({ ar: written.replace('هُوَ', '**هُوَ**') }), ...exercises]) {
    expect(await misquotesIn(item)).toMatchObject([{ written }]);
    expect(await misquotesIn(await withVerifiedText(item, written))).toEqual([]);
  }
  expect((await withVerifiedText(exercises, written)).flatMap(exerciseProblems)).toEqual([]);
});

test("a correction keeps an exercise's own settings", async () => {
  const written = 'قُلْ هُوَ اللهُ وَاحِدٌ';
  const rules = { vowels: 'required', spelling: 'lenient' };
  const gaps = fillGaps({}, written, ['هو']);
  const exercises = [{ ...gaps, key: { ...gaps.key, rules } }, recall(written, 2)];
  expect(await withVerifiedText(exercises, written)).toMatchObject([
    { isQuran: true, key: { rules } },
    { key: { openingWords: 2, text: passageText(await passageOf(112, 1, 1)) } },
  ]);
});

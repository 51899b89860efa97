import { randomUUID } from 'node:crypto';
import { exerciseProblems } from '@icc/domain';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { readSource } from '../source';
import { guessColumns } from './columns';
import { entriesOf } from './entries';
import { readVocabulary, VOCABULARY_KINDS } from './exercises';
import { rowsOf } from './rows';

const WORDS = [
  ['كِتَاب', 'book'],
  ['قَلَم', 'reed pen'],
  ['بَاب', 'door'],
];
const listed = (line) => WORDS.map(line).join('\n');
const clean = listed((pair) => pair.join(','));

const entriesIn = (rows) => entriesOf(rows, guessColumns(rows));
const pairsIn = (rows) => entriesIn(rows).entries.map(({ word, meaning }) => [word, meaning]);

function exercisesFrom(text, kinds = VOCABULARY_KINDS) {
  const rows = rowsOf(text);
  const target = { language: 'en', isTest: false, newId: randomUUID };
  return readVocabulary(
    rows,
    { columns: guessColumns(rows), kinds, random: () => 0 },
    target,
  ).made.map(({ exercise }) => exercise);
}

test.each([
  ['commas', clean],
  ...['\t', ';', ' = ', ' - ', ': ', '، ', ' '].map((sign) => [
    JSON.stringify(sign),
    clean.replaceAll(',', sign),
  ]),
  ['a byte-order mark and Windows line ends', `\ufeff${clean.replaceAll('\n', '\r\n')}\r\n`],
  [
    'a title, a heading and empty rows',
    `Unit 3, nouns;;\n;;\nArabic;English;\n\n${listed((pair) => `${pair.join(';')};\n;;`)}`,
  ],
  ['an Arabic heading', `الكلمة,المعنى\n${clean}`],
  ["Excel's separator line", `sep=;\n${clean.replaceAll(',', ';')}`],
  ['quotation marks', listed((pair) => `"${pair.join('","')}"`)],
  ['the meaning first', listed(([word, meaning]) => `${meaning},${word}`)],
  ['a column of numbers', listed((pair, index) => `${index + 1},${pair}`)],
  ['numbered lines', listed((pair, index) => `${index + 1}. ${pair.join(' - ')}`)],
  [
    'a column of transliteration',
    `Word,Sound,Meaning\n${listed(([word, meaning]) => `${word},abc,${meaning}`)}`,
  ],
])('a list with %s gives the same words', (_name, text) => {
  expect(pairsIn(rowsOf(text))).toEqual(WORDS);
});

test('a workbook gives the same words, under a title and from its second column', async () => {
  const sheet = [
    ['Unit 3'],
    [],
    [null, 'Arabic', 'Meaning'],
    ...WORDS.map((pair) => [null, ...pair]),
  ];
  const { sheets } = await readSource(
    new File([await writeExcelFile(sheet).toBuffer()], 'words.xlsx'),
  );
  expect(pairsIn(sheets[0].rows)).toEqual(WORDS);
});

test('Urdu meanings are told from the Arabic words', () => {
  expect(pairsIn(rowsOf('گھر,بيت\nدروازہ,باب'))).toEqual([
    ['بيت', 'گھر'],
    ['باب', 'دروازہ'],
  ]);
});

test("whatever isn't used is named", () => {
  expect(
    entriesIn(
      rowsOf(
        `Unit 3\n${clean}\nبَيْت,\n,window\nبَاب,door\nعَيْن,eye,spring\nنُور,${'light '.repeat(50)}`,
      ),
    ).leftOut,
  ).toMatchObject([
    { line: 1, reason: 'heading' },
    { line: 5, reason: 'noMeaning' },
    { line: 6, reason: 'noWord' },
    { line: 7, reason: 'repeated' },
    { line: 9, reason: 'tooLong' },
    { line: 8, reason: 'otherColumn', text: 'spring' },
  ]);
});

test.each([
  ['notUtf8', new File([new Uint8Array([0xdf, 0xca, 0xc7, 0xc8])], 'words.csv')],
  ['notAWorkbook', new File([clean], 'words.xlsx')],
  ['tooLarge', new File([new Uint8Array(2_000_000)], 'words.csv')],
])('a file is refused as %s', async (fault, file) => {
  expect(await readSource(file)).toEqual({ fault });
});

test('six words make two matchings of three, and a choice and a gap each', () => {
  const exercises = exercisesFrom(`${clean}\nبَيْت,house\nمَاء,water\nشَمْس,sun`);
  expect(exercises.flatMap(exerciseProblems)).toEqual([]);
  expect(exercises.slice(0, 2).map(({ key }) => key.links.length)).toEqual([3, 3]);
  expect(exercises).toHaveLength(14);
});

test('no right answer is offered as a wrong one, or refused when typed', () => {
  const text = 'عَيْن,eye\nعَيْن,spring\nبَيْت,house\nدَار,house';
  const [eye] = exercisesFrom(text, ['multipleChoice']);
  expect(eye.question.choices.map((choice) => choice.text.en)).toEqual(['eye', 'house']);
  expect(exercisesFrom(text, ['fillBlanks'])[3].key.fields[0].accepted).toEqual(['دَار', 'بَيْت']);
});

import { randomUUID } from 'node:crypto';
import { exerciseProblems, kinds } from '@icc/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readQuestions } from './read-questions';

const reader = { language: 'en', courseLanguage: 'en' };
const read = (text) => readQuestions(text, { language: 'en', isTest: false, newId: randomUUID });

/** Each exercise as its kind, prompt and right answer. */
const gistOf = (text) =>
  read(text).made.map(({ exercise }) => {
    const logic = kinds[exercise.kind];
    const solution = logic.solution?.(exercise);
    return [
      exercise.kind,
      exercise.prompt.text.en ?? '',
      solution ? logic.summarise(exercise.question, solution, reader) : '',
    ];
  });

describe('GIFT', () => {
  test.each([
    ['Translate: كتاب {~pen =book ~door}', ['multipleChoice', 'Translate: كتاب', 'book']],
    ['ذهب {~في =إلى} المدرسة', ['multipleChoice', 'ذهب _____ المدرسة', 'إلى']],
    ['Sun letters? {~%50%ش ~%50%س ~%-100%ق}', ['multipleChoice', 'Sun letters?', 'ش · س']],
    [
      'Which is \\{5\\}? {~2 \\= 2 =2 + 3 \\# \\\\}',
      ['multipleChoice', 'Which is {5}?', '2 + 3 # \\'],
    ],
    ['Alif joins the next letter.{F}', ['trueFalse', 'Alif joins the next letter.', '✗']],
    [
      '[html]<p>The plural of <b>قلم</b> &amp; no other</p>{=أقلام}',
      ['fillBlanks', 'The plural of قلم & no other', 'أقلام'],
    ],
    ['How many suras? {#١١٤}', ['numeric', 'How many suras?', '114']],
    ['Describe your home. {}', ['writtenAnswer', 'Describe your home.', '']],
  ])('%s', (text, expected) => {
    expect(gistOf(text)).toEqual([expected]);
  });

  test('a gap inside a sentence keeps the spaces round it', () => {
    const [{ exercise }] = read('ذهبت ب{=السيارة =الحافلة} أمس').made;
    expect(exercise.question.pieces.map(({ text }) => text)).toEqual(['ذهبت ب', null, ' أمس']);
    expect(exercise.key.fields[0].accepted).toEqual(['السيارة', 'الحافلة']);
  });

  test('a range becomes its exact middle and tolerance', () => {
    expect(read('Pi? {#3.141..3.142}').made[0].exercise.key).toEqual({
      value: 3.1415,
      tolerance: 0.0005,
    });
  });

  test('a partner with no item is a decoy', () => {
    const { question } = read('Match. {=بيت -> house =باب -> door = -> pen}').made[0].exercise;
    expect([question.items.length, question.targets.length]).toEqual([2, 3]);
  });

  test.each([
    ['::One::Q {T}', ['name']],
    ['Q {=a#Well done ~b}', ['feedback']],
    ['Q {T####Because}', ['feedback']],
    ['Q {=a =%50%b}', ['partCredit']],
    ['Q <img src\\="a.png"> {T}', ['embedded', 'formatting']],
    ['Is 1 < 2 and 3 > 2? {T}', []],
  ])('%s is noted as %j', (text, notes) => {
    expect(read(text).made[0].notes).toEqual(notes);
  });

  test.each([
    ['$CATEGORY: top', 'category'],
    ['Week three', 'notAQuestion'],
    ['Q {=a ~b', 'braces'],
    ['{=a} and {=b}', 'braces'],
    ['Q {~a ~b}', 'noRightAnswer'],
    ['Q {=a ~a}', 'sameChoices'],
    ['Q {#seven}', 'notANumber'],
    ['Q {#=1 =5}', 'severalNumbers'],
    ['Q {=kit*b}', 'wildcard'],
    [`Q {=a ${[...'bcdefghijklm'].map((letter) => `~${letter}`).join(' ')}}`, 'tooLong'],
  ])('%s is left out as %s, and the rest is read', (text, reason) => {
    const { made, leftOut } = read(`// A comment\nFirst {T}\n\n${text}\n\nLast {F}`);
    expect(leftOut).toEqual([{ line: 4, text, reason }]);
    expect(made.map(({ line }) => line)).toEqual([2, 6]);
  });
});

describe('Aiken', () => {
  const clean =
    'ما جمع قلم؟\nA) قلمان\nB) أقلام\nANSWER: B\n\nWhich is a moon letter?\nA) ق\nB) ش\nANSWER: A\n';

  test.each([
    ['as it is', clean],
    ['with a byte-order mark and Windows line ends', `\ufeff${clean.replaceAll('\n', '\r\n')}`],
    ['with a title', `Week three\n\n${clean}`],
    ['with empty lines everywhere', clean.replaceAll('\n', '\n\n')],
    ['with no empty lines', clean.replaceAll('\n\n', '\n')],
    ['with direction marks', clean.replaceAll('\n', '\u200f\n\u200e')],
    [
      'typed loosely',
      clean.replaceAll('A) ', 'a.').replaceAll('B) ', 'b.').replaceAll('ANSWER: ', 'Answer : '),
    ],
  ])('reads the same %s', (_name, text) => {
    expect(gistOf(text)).toEqual([
      ['multipleChoice', 'ما جمع قلم؟', 'أقلام'],
      ['multipleChoice', 'Which is a moon letter?', 'ق'],
    ]);
  });

  test('each broken question is named by its line', () => {
    const { made, leftOut } = read(
      `Q1\nA) a\nB) b\nANSWER: C\nB) stray\nQ2\nA) a\nB) b\n\n${clean}`,
    );
    expect(made).toHaveLength(2);
    expect(leftOut).toMatchObject([
      { line: 4, reason: 'noRightAnswer' },
      { line: 5, reason: 'noQuestion' },
      { line: 10, reason: 'noAnswerLine', text: 'Q2' },
    ]);
  });

  test('"none of the above" keeps the order of the choices', () => {
    expect(
      read('Q\nA) a\nB) None of the above\nANSWER: B').made[0].exercise.question.keepOrder,
    ).toBe(true);
  });
});

test('any jumble of signs is accounted for, and makes only exercises that can be published', () => {
  const token = fc.constantFrom(
    ...'{}=~#:\\%\n\n ',
    '::',
    '->',
    '..',
    'T',
    '5',
    'باب',
    'A) ',
    'ANSWER: A',
    '[html]',
    '<b>',
  );
  fc.assert(
    fc.property(fc.string({ unit: token, maxLength: 40, size: 'max' }), (text) => {
      const { made, leftOut } = read(text);
      expect(made.flatMap(({ exercise }) => exerciseProblems(exercise))).toEqual([]);
      expect(made.length + leftOut.length > 0).toBe(text.trim() !== '');
    }),
    { seed: 1448, numRuns: 2_000 },
  );
});

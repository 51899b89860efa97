import fc from 'fast-check';
import { bindSigns, findSlip, matchesText, readsTheSame, searchKey, splitWords } from '.';
import cases from './marking-cases.json';

const anyRules = fc.record({
  vowels: fc.constantFrom('ignored', 'required'),
  spelling: fc.constantFrom('exact', 'lenient'),
});
const between = (min, max) => fc.integer({ min, max }).map((code) => String.fromCharCode(code));
const oddText = fc.string({
  maxLength: 30,
  unit: fc.oneof(
    between(0x20, 0x7e),
    between(0x621, 0x657),
    between(0x600, 0x6ff),
    between(0x2000, 0x206f),
    between(0xfb50, 0xfeff),
    between(0, 0xffff),
  ),
});

const ALWAYS_EQUAL = [
  (text) => text.normalize('NFD'),
  (text) => text.normalize('NFC'),
  (text) => `\u200f «${text}» .\n`,
  (text) => text.replace(/ /g, ' \u00a0'),
  (text) => text.replace(/ /g, ' \u06da '),
  (text) => text.replace(/(?=[بتسعلم])/g, '\u0640'),
  (text) => text.replace(/(?=[دركن])/g, '\u200d'),
  (text) => text.replace(/ك/g, 'ک').replace(/ه/g, 'ہ').replace(/ة/g, 'ۃ'),
  (text) => text.replace(/([\u064b-\u0650])\u0651/g, '\u0651$1'),
  (text) => text.replace(/[a-z]/g, (letter) => letter.toUpperCase()),
];

test('a key with a letter in it matches itself, however it is padded', () => {
  fc.assert(
    fc.property(oddText, anyRules, (text, rules) => {
      expect(matchesText(`ب ${text}`, ` ب  ${text} `, rules)).toBe(true);
    }),
  );
});

test('the changes that never count leave every verdict as it was', () => {
  const changes = fc.shuffledSubarray(ALWAYS_EQUAL);
  const apply = (text, chosen) => chosen.reduce((changed, change) => change(changed), text);
  fc.assert(
    fc.property(fc.constantFrom(...cases), changes, changes, (given, ofKey, ofAnswer) => {
      const { key, answer, correct } = given;
      expect(matchesText(apply(key, ofKey), apply(answer, ofAnswer), given)).toBe(correct);
    }),
    { numRuns: 2000 },
  );
});

test('a right answer with one consonant replaced is wrong under any rules', () => {
  const consonants = /[بجحدرسقكم]/g;
  const right = cases.filter(({ correct, answer }) => correct && answer.match(consonants));
  fc.assert(
    fc.property(fc.constantFrom(...right), fc.nat(), anyRules, ({ key, answer }, pick, rules) => {
      const places = [...answer.matchAll(consonants)];
      const { index } = places[pick % places.length];
      expect(matchesText(key, `${answer.slice(0, index)}ظ${answer.slice(index + 1)}`, rules)).toBe(
        false,
      );
    }),
    { numRuns: 500 },
  );
});

test('odd Unicode has a slip exactly when it is wrong, and the slip quotes only the answer', () => {
  fc.assert(
    fc.property(oddText, oddText, anyRules, (key, answer, rules) => {
      const slip = findSlip(key, answer, rules);
      expect(slip === null).toBe(matchesText(key, answer, rules));
      expect(answer).toContain(slip?.word ?? '');
    }),
    { numRuns: 1000 },
  );
});

test('odd Unicode loses nothing when split or bound, and folds the same when padded', () => {
  const ink = (text) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(oddText, (text) => {
      expect(ink(splitWords(`${text} ب`).join(''))).toBe(ink(`${text}ب`));
      expect(ink(bindSigns(text))).toBe(ink(text));
      expect(searchKey(` ${text} `)).toBe(searchKey(text));
      expect(readsTheSame(`ب ${text}`, ` ب ${text} `)).toBe(true);
    }),
    { numRuns: 500 },
  );
});

import fc from 'fast-check';
import { fractionOf, problemsOf } from '../../test/marks';
import { AL_IKHLAS, samples } from '../../test/samples';
import { seededRandom } from '../../test/seeded-random';
import { LIMITS, parse, passageText, readsTheSame } from '..';
import { memoryRecall, memoryRecallFrom, recallWords } from './memory-recall';

const optionsIn = (text) =>
  memoryRecallFrom({ text, openingWords: 1 }).question.steps.flatMap(({ options }) => options);

test('every step offers four words, of which only the right one reads like it', () => {
  const word = fc.constantFrom('لَهُمْ', 'لَّهُمْ', 'لَهُم', 'مِنْ', 'مِّن', 'مَنْ', 'قَالَ', 'كَانَ');
  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), fc.integer(), (words, seed) => {
      const { question } = memoryRecallFrom(
        { text: words.join(' '), openingWords: 0 },
        seededRandom(seed),
      );
      question.steps.forEach(({ options }, step) => {
        expect(options).toHaveLength(4);
        expect(options.filter((option) => readsTheSame(option, words[step]))).toEqual([
          words[step],
        ]);
      });
    }),
  );
});

test('the opening words are shown, and the rest are asked', () => {
  const { question, key } = memoryRecallFrom({ text: 'طلب العلم فريضة، حقا.', openingWords: 2 });
  expect(question.opening).toBe('طلب العلم');
  expect(recallWords(key)).toEqual(['فريضة', 'حقا']);
});

test('no option carries an aya number that would place it', () => {
  expect(optionsIn(passageText(AL_IKHLAS)).join('')).not.toMatch(/[\u06dd\p{N} ]/u);
});

test('in an unvowelled text, the decoys are unvowelled too', () => {
  expect(optionsIn('طلب العلم').join('')).not.toMatch(/\p{M}/u);
});

test('steps that were not reached earn nothing', () => {
  const { exercise, right } = samples.memoryRecall;
  const answer = { words: right.words.slice(0, 1) };
  expect(memoryRecall.isComplete(exercise.question, answer)).toBe(false);
  expect(fractionOf('memoryRecall', exercise, answer)).toBe('1/3');
});

test('a passage of too many words can be saved but not published', () => {
  const content = memoryRecallFrom({
    text: 'قال '.repeat(LIMITS.recallSteps + 1),
    openingWords: 0,
  });
  expect(parse(memoryRecall.question, content.question).ok).toBe(true);
  expect(problemsOf('memoryRecall', content)).toEqual(['tooLong']);
});

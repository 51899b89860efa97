import fc from 'fast-check';
import { AL_IKHLAS, samples } from '../../test/samples';
import { seededRandom } from '../../test/seeded-random';
import { disguiseExercise, HARAKAT, shuffled } from '..';
import { KINDS, markAnswer, memoryRecallFrom, recitationFrom, vowellingFrom } from '.';

const received = (kind, content, seed) =>
  disguiseExercise({ ...samples[kind].exercise, ...content, isTest: true }, seededRandom(seed));

const word = fc.string({ unit: fc.constantFrom(...'ابتسعقلمنهوي'), minLength: 1 });
const keyed = (key) => fc.record({ key: fc.record(key) });

function typedKeys(kind) {
  const { rules, fields } = samples[kind].exercise.key;
  const field = ({ id }) =>
    fc.record({ id: fc.constant(id), accepted: fc.array(word, { minLength: 1 }) });
  return keyed({ rules: fc.constant(rules), fields: fc.tuple(...fields.map(field)) });
}

const positions = fc.subarray([0, 1, 2, 3], { minLength: 1 });
const rule = fc.constantFrom(...samples.tajweedSpotting.exercise.question.rules);
const vowel = fc.constantFrom('', ...HARAKAT.map(({ sign }) => sign));

/** Drafts that differ only in their key. */
const OTHER_KEYS = {
  trueFalse: keyed({ value: fc.boolean() }),
  fillBlanks: typedKeys('fillBlanks'),
  dictation: typedKeys('dictation'),
  tableCompletion: typedKeys('tableCompletion'),
  writtenAnswer: keyed({ modelAnswer: word }),
  numeric: keyed({ value: fc.integer(), tolerance: fc.nat() }),
  findWord: keyed({ positions }),
  tajweedSpotting: keyed({ spots: fc.array(fc.record({ position: fc.nat(3), rule })) }),
  vowelling: fc
    .tuple(vowel, vowel, vowel)
    .map(([a, b, c]) => vowellingFrom(`مُع${a}ل${b}م${c}`, 'all')),
  recitation: word.map((text) => {
    const ayat = AL_IKHLAS.ayat.map(({ number }) => ({ number, text }));
    return recitationFrom({ passage: { ...AL_IKHLAS, ayat }, text, hideText: true });
  }),
};

const idsOf = (items) => items.map(({ id }) => id);
const linkInTurn = ({ items, targets }, rank) => {
  const [itemIds, targetIds] = [idsOf(rank(items)), idsOf(rank(targets))];
  const targetAt = (index) => targetIds[Math.floor((index * targets.length) / items.length)];
  return { links: itemIds.map((itemId, index) => ({ itemId, targetId: targetAt(index) })) };
};

/** Where the question must hold the right items: the answer of a student who only ranks them. */
const GUESSES = {
  multipleChoice: ({ choices }, rank) => ({ choiceIds: [rank(choices)[0].id] }),
  letterRecognition: ({ choices }, rank) => ({ choiceId: rank(choices)[0].id }),
  matching: linkInTurn,
  sorting: linkInTurn,
  reordering: ({ tiles }, rank) => ({ order: idsOf(rank(tiles)) }),
  wordBuilding: ({ tiles }, rank) => ({ order: idsOf(rank(tiles)).slice(0, 3) }),
  memoryRecall: ({ steps }, rank) => ({
    words: steps.map(({ options }) => rank(options.map((text) => ({ id: '', text })))[0].text),
  }),
};

const RANKINGS = {
  'the order shown': (items) => items,
  'the reverse order': (items) => [...items].reverse(),
  'the order of the ids': (items) => [...items].sort((a, b) => a.id.localeCompare(b.id)),
};

const SITTINGS = 300;
/** Four standard errors of the difference between two such means. A leak is worth 0.5 or more. */
const LUCK = 0.14;

function meanScore(kind, content, guess) {
  const seeds = fc.sample(fc.noBias(fc.integer()), SITTINGS);
  const scores = seeds.map((seed) => {
    const exercise = received(kind, content, seed);
    const { earned, outOf } = markAnswer(exercise, guess(exercise.question));
    return earned / outOf;
  });
  return scores.reduce((sum, score) => sum + score) / SITTINGS;
}

test('every kind that has a key is checked here', () => {
  const unchecked = KINDS.filter((kind) => !(kind in OTHER_KEYS || kind in GUESSES));
  expect(unchecked.map((kind) => [kind, samples[kind].exercise.key])).toEqual([
    ['tracing', {}],
    ['listenRepeat', {}],
  ]);
});

test.each(Object.entries(OTHER_KEYS))(
  'a student receives the same %s whatever its key',
  (kind, drafts) => {
    fc.assert(
      fc.property(drafts, drafts, fc.integer(), (first, second, seed) => {
        expect(received(kind, first, seed).question).toEqual(received(kind, second, seed).question);
      }),
    );
  },
);

describe.each(Object.entries(GUESSES))('in %s', (kind, guess) => {
  test.each(Object.entries(RANKINGS))('guessing by %s scores as chance does', (_name, rank) => {
    const random = seededRandom(7);
    const chance = meanScore(kind, {}, (question) =>
      guess(question, (items) => shuffled(items, random)),
    );
    const score = meanScore(kind, {}, (question) => guess(question, rank));
    expect(Math.abs(score - chance)).toBeLessThan(LUCK);
  });

  test("none of the draft's ids is sent", () => {
    const idsIn = ({ question }) => JSON.stringify(question).match(/"id":"[^"]+"/g) ?? [];
    const drafted = idsIn(samples[kind].exercise);
    expect(idsIn(received(kind, {}, 1)).filter((id) => drafted.includes(id))).toEqual([]);
  });
});

describe('in a memory recall that repeats words', () => {
  const text =
    'لَآ أَعْبُدُ مَا تَعْبُدُونَ وَلَآ أَنتُمْ عَـٰبِدُونَ مَآ أَعْبُدُ وَلَآ أَنَا۠ عَابِدٌ مَّا عَبَدتُّمْ وَلَآ أَنتُمْ عَـٰبِدُونَ مَآ أَعْبُدُ';
  const content = memoryRecallFrom({ text, openingWords: 0 });

  test('the options of a step are all offered equally often', () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const { steps } = received('memoryRecall', content, seed).question;
        const timesOffered = (option) =>
          steps.filter(({ options }) => options.includes(option)).length;
        for (const { options } of steps) expect(new Set(options.map(timesOffered)).size).toBe(1);
      }),
    );
  });

  test.each([
    ['longest', -1],
    ['shortest', 1],
  ])('the %s option is right one time in four', (_name, sign) => {
    const byLength = (items) => [...items].sort((a, b) => sign * (a.text.length - b.text.length));
    const score = meanScore('memoryRecall', content, (question) =>
      GUESSES.memoryRecall(question, byLength),
    );
    expect(Math.abs(score - 1 / 4)).toBeLessThan(LUCK);
  });
});

import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { AL_IKHLAS } from '../../test/samples';
import { seededRandom } from '../../test/seeded-random';
import { acceptedIn, lessonDraftSchema, lessonProblems, newLessonDraft, parse } from '..';
import { exercisesFromPassage, passageText } from '.';

const drafted = (passage, seed = 1) =>
  exercisesFromPassage(passage, { newId: randomUUID, random: seededRandom(seed) });
const passageOf = (texts) => ({
  ...AL_IKHLAS,
  ayat: texts.map((text, index) => ({ number: index + 1, text })),
});
const kindsOf = (exercises) => exercises.map(({ kind }) => kind);

test('a short sura gives one exercise of each of five kinds, titled by its ayat', () => {
  const exercises = drafted(AL_IKHLAS);
  expect(kindsOf(exercises)).toEqual([
    'fillBlanks',
    'reordering',
    'vowelling',
    'memoryRecall',
    'recitation',
  ]);
  expect(exercises[0].prompt.text).toMatchObject({ en: 'Al-Ikhlas 1–4', ar: 'الإخلاص ١–٤' });
});

test('a phrase is titled by its own aya', () => {
  const [, { prompt, key }] = drafted(AL_IKHLAS);
  const { number } = AL_IKHLAS.ayat.find(({ text }) => text === key.sentence);
  expect(prompt.text.en).toBe(`Al-Ikhlas ${number}`);
});

test('an aya of one unvowelled word gives neither reordering nor vowelling', () => {
  expect(kindsOf(drafted(passageOf(['الٓمٓ'])))).toEqual([
    'fillBlanks',
    'memoryRecall',
    'recitation',
  ]);
});

test("a sura's opening letters do not cost it an exercise", () => {
  expect(drafted(passageOf(['الٓر ۚ تِلْكَ ءَايَـٰتُ ٱلْكِتَـٰبِ ٱلْحَكِيمِ']))).toHaveLength(5);
});

test('filling the gaps gives back the text unchanged, and no gap holds a pause sign', () => {
  const passage = passageOf(['الٓمٓ', 'ذَٰلِكَ ٱلْكِتَـٰبُ لَا رَيْبَ ۛ فِيهِ ۛ هُدًى لِّلْمُتَّقِينَ']);
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const [{ question, key }] = drafted(passage, seed);
      const filled = question.pieces.map(({ id, text }) => text ?? acceptedIn(key, id)[0]);
      expect(filled.join('')).toBe(passageText(passage));
      for (const { accepted } of key.fields) expect(accepted[0]).toMatch(/^\S+$/);
    }),
    { numRuns: 30 },
  );
});

test('any passage, up to 286 ayat of 128 words, gives a few drafts that can be published', () => {
  const words =
    'ذَٰلِكَ ٱلْكِتَـٰبُ لَا رَيْبَ ۛ فِيهِ ۛ هُدًى لِّلْمُتَّقِينَ ٱلَّذِينَ يُؤْمِنُونَ بِٱلْغَيْبِ وَيُقِيمُونَ ٱلصَّلَوٰةَ وَمِمَّا رَزَقْنَـٰهُمْ يُنفِقُونَ'.split(
      / (?=\p{L})/u,
    );
  const aya = fc
    .integer({ min: 1, max: 128 })
    .map((length) => Array.from({ length }, (_, index) => words[index % words.length]).join(' '));
  fc.assert(
    fc.property(fc.array(aya, { minLength: 1, maxLength: 286, size: 'max' }), (texts) => {
      const lesson = { ...newLessonDraft({ en: 'Sura' }), exercises: drafted(passageOf(texts)) };
      expect(parse(lessonDraftSchema, lesson).ok).toBe(true);
      expect(lessonProblems(lesson)).toEqual([]);
      expect(lesson.exercises.length).toBeLessThanOrEqual(15);
      expect(kindsOf(lesson.exercises)).toEqual(
        expect.arrayContaining(['fillBlanks', 'memoryRecall', 'recitation']),
      );
    }),
    { numRuns: 10 },
  );
});

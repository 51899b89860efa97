import { DEFAULT_TEXT_RULES, vowellingFrom } from '../../src';
import { tracingQuestion } from '../../src/tracing/letter-shape';
import { exercise, items, SOUND, type Samples } from './sample';

const typed = (texts: Record<string, string>) => ({
  fields: Object.entries(texts).map(([id, text]) => ({ id, text })),
});

const accepting = (texts: Record<string, string>) => ({
  rules: DEFAULT_TEXT_RULES,
  fields: Object.entries(texts).map(([id, text]) => ({ id, accepted: [text] })),
});

const cells = (texts: Record<string, string | null>) =>
  Object.entries(texts).map(([id, text]) => ({ id, text }));

const [FATHA, DAMMA, KASRA] = ['\u064e', '\u064f', '\u0650'];
const vowelled = (...signs: string[]) => ({
  letters: signs.map((harakat, index) => ({ id: String(index), harakat })),
});

const BA = tracingQuestion('ب', 'isolated');

export const writing: Samples<
  | 'fillBlanks'
  | 'dictation'
  | 'tableCompletion'
  | 'writtenAnswer'
  | 'numeric'
  | 'tracing'
  | 'vowelling'
> = {
  fillBlanks: {
    exercise: exercise(
      'fillBlanks',
      { en: 'The student read the book in the library.' },
      {
        question: {
          pieces: cells({ start: 'قَرَأَ الطَّالِبُ ', book: null, in: ' فِي ', library: null }),
        },
        key: accepting({ book: 'الكِتَابَ', library: 'المَكْتَبَةِ' }),
      },
    ),
    right: typed({ book: 'الكتاب', library: 'المكتبة' }),
    wrong: typed({ book: 'القلم', library: 'البيت' }),
    partly: { answer: typed({ book: 'الكتاب', library: 'البيت' }), earned: 1, outOf: 2 },
  },

  dictation: {
    exercise: exercise(
      'dictation',
      {},
      { question: { audio: SOUND }, key: accepting({ text: 'هَذَا بَيْتٌ كَبِيرٌ' }) },
    ),
    right: typed({ text: 'هذا بيت كبير' }),
    wrong: typed({ text: 'هذا بنت كثير' }),
  },

  tableCompletion: {
    exercise: exercise(
      'tableCompletion',
      { en: 'Complete the singulars and plurals.' },
      {
        question: {
          headers: items({ singular: 'Singular', plural: 'Plural' }, 'en'),
          rows: [
            { id: 'first', cells: cells({ pen: 'قَلَمٌ', pens: null }) },
            { id: 'second', cells: cells({ mosque: null, mosques: 'مَسَاجِدُ' }) },
          ],
        },
        key: accepting({ pens: 'أَقْلَامٌ', mosque: 'مَسْجِدٌ' }),
      },
    ),
    right: typed({ pens: 'أقلام', mosque: 'مسجد' }),
    wrong: typed({ pens: 'قلمون', mosque: 'ساجد' }),
    partly: { answer: typed({ pens: 'قلمون', mosque: 'مسجد' }), earned: 1, outOf: 2 },
  },

  writtenAnswer: {
    exercise: exercise(
      'writtenAnswer',
      { en: 'Write a sentence about your family.' },
      { question: {}, key: { modelAnswer: 'أُسْرَتِي صَغِيرَةٌ.' } },
    ),
    right: { text: 'لي أخ وأختان.' },
    wrong: null,
  },

  numeric: {
    exercise: exercise(
      'numeric',
      { en: 'How many letters has the Arabic alphabet?' },
      { question: { unit: { en: 'letters' } }, key: { value: 28, tolerance: 0 } },
    ),
    right: { text: '٢٨' },
    wrong: { text: '26' },
  },

  tracing: {
    exercise: exercise('tracing', {}, { question: BA, key: {} }),
    right: { strokes: [...BA.shape.strokes, ...BA.shape.dots] },
    wrong: { strokes: [[40, 40, 280, 280]] },
  },

  vowelling: {
    exercise: exercise('vowelling', { en: 'He wrote.' }, vowellingFrom('كَتَبَ', 'all')),
    right: vowelled(FATHA, FATHA, FATHA),
    wrong: vowelled(DAMMA, DAMMA, DAMMA),
    partly: { answer: vowelled(DAMMA, KASRA, FATHA), earned: 1, outOf: 3 },
  },
};

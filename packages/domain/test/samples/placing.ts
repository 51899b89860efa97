import { exercise, items, linked, type Samples } from './sample';

const MEANINGS = { shams: 'sun', qamar: 'moon', najm: 'star' };
const GROUPS = { shams: 'sun', nur: 'sun', qamar: 'moon', bayt: 'moon' };

export const placing: Samples<'matching' | 'sorting' | 'reordering' | 'wordBuilding'> = {
  matching: {
    exercise: exercise(
      'matching',
      { en: 'Match each word to its meaning.' },
      {
        question: {
          items: items({ shams: 'شَمْسٌ', qamar: 'قَمَرٌ', najm: 'نَجْمٌ' }),
          targets: items({ sun: 'Sun', moon: 'Moon', star: 'Star' }, 'en'),
        },
        key: linked(MEANINGS),
      },
    ),
    right: linked(MEANINGS),
    wrong: linked({ shams: 'moon', qamar: 'star', najm: 'sun' }),
    partly: { answer: linked({ shams: 'sun', qamar: 'star', najm: 'moon' }), earned: 1, outOf: 3 },
  },

  sorting: {
    exercise: exercise(
      'sorting',
      { en: 'Is the lam silent or spoken?' },
      {
        question: {
          items: items({ shams: 'الشَّمْسُ', nur: 'النُّورُ', qamar: 'الْقَمَرُ', bayt: 'الْبَيْتُ' }),
          targets: items({ sun: 'Sun letters', moon: 'Moon letters' }, 'en'),
        },
        key: linked(GROUPS),
      },
    ),
    right: linked(GROUPS),
    wrong: linked({ shams: 'moon', nur: 'moon', qamar: 'sun', bayt: 'sun' }),
    partly: { answer: linked({ ...GROUPS, bayt: 'sun' }), earned: 3, outOf: 4 },
  },

  reordering: {
    exercise: exercise(
      'reordering',
      { en: 'The boy went to the mosque.' },
      {
        question: {
          layout: 'sentence',
          tiles: items({ went: 'ذَهَبَ', boy: 'الوَلَدُ', to: 'إِلَى', mosque: 'المَسْجِدِ' }),
        },
        key: { order: ['went', 'boy', 'to', 'mosque'], sentence: 'ذَهَبَ الوَلَدُ إِلَى المَسْجِدِ.' },
      },
    ),
    right: { order: ['went', 'boy', 'to', 'mosque'] },
    wrong: { order: ['mosque', 'to', 'boy', 'went'] },
    partly: { answer: { order: ['went', 'boy', 'mosque', 'to'] }, earned: 2, outOf: 4 },
  },

  wordBuilding: {
    exercise: exercise(
      'wordBuilding',
      { en: 'Build the word for "peace".' },
      {
        question: {
          tiles: [
            { id: 'mim', text: 'م' },
            { id: 'shin', text: 'شـ' },
            { id: 'lamAlef', text: 'ـلا' },
            { id: 'joinedMim', text: 'ـم' },
            { id: 'sin', text: 'سـ' },
          ],
        },
        key: {
          word: 'سَلَام',
          decoys: [
            { letter: 'ش', form: 'initial' },
            { letter: 'م', form: 'final' },
          ],
        },
      },
    ),
    right: { order: ['sin', 'lamAlef', 'mim'] },
    wrong: { order: ['shin', 'joinedMim'] },
    partly: { answer: { order: ['sin', 'lamAlef', 'joinedMim'] }, earned: 2, outOf: 3 },
  },
};

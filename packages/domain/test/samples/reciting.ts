import { memoryRecallFrom, recallWords, recitationFrom } from '../../src';
import { seededRandom } from '../seeded-random';
import { AL_IKHLAS, exercise, SOUND, TAKE, type Samples } from './sample';

const RECALLED = { text: 'قُلْ هُوَ ٱللَّهُ أَحَدٌ', openingWords: 1 };
const [HUWA = '', ALLAHU = '', AHAD = ''] = recallWords(RECALLED);

const IKHFA = { position: 0, rule: 'ikhfa' } as const;
const QALQALA = { position: 3, rule: 'qalqala' } as const;
const FALSE_TAP = { position: 2, rule: 'iqlab' } as const;

export const reciting: Samples<'listenRepeat' | 'recitation' | 'tajweedSpotting' | 'memoryRecall'> =
  {
    listenRepeat: {
      exercise: exercise(
        'listenRepeat',
        {},
        { question: { audio: SOUND, text: 'السَّلَامُ عَلَيْكُمْ' }, key: {} },
      ),
      right: { recording: TAKE },
      wrong: null,
    },

    recitation: {
      exercise: exercise(
        'recitation',
        {},
        recitationFrom({ passage: AL_IKHLAS, text: '', hideText: false }),
      ),
      right: { recording: TAKE },
      wrong: null,
    },

    tajweedSpotting: {
      exercise: exercise(
        'tajweedSpotting',
        {},
        {
          question: { text: 'مِن شَرِّ مَا خَلَقَ', rules: ['iqlab', 'ikhfa', 'qalqala'] },
          key: { spots: [IKHFA, QALQALA] },
        },
      ),
      right: { spots: [IKHFA, QALQALA] },
      wrong: { spots: [FALSE_TAP] },
      partly: { answer: { spots: [IKHFA, FALSE_TAP] }, earned: 1, outOf: 3 },
    },

    memoryRecall: {
      exercise: exercise('memoryRecall', {}, memoryRecallFrom(RECALLED, seededRandom(1))),
      right: { words: [HUWA, ALLAHU, AHAD] },
      wrong: { words: [AHAD, HUWA, ALLAHU] },
      partly: { answer: { words: [HUWA, AHAD, AHAD] }, earned: 2, outOf: 3 },
    },
  };

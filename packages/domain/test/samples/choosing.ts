import { exercise, items, type Samples } from './sample';

export const choosing: Samples<'multipleChoice' | 'trueFalse' | 'letterRecognition' | 'findWord'> =
  {
    multipleChoice: {
      exercise: exercise(
        'multipleChoice',
        { en: 'Which word means "book"?' },
        {
          question: {
            choices: items({ book: 'كِتَابٌ', pen: 'قَلَمٌ', door: 'بَابٌ', house: 'بَيْتٌ' }),
            several: false,
            keepOrder: false,
          },
          key: { choiceIds: ['book'] },
        },
      ),
      right: { choiceIds: ['book'] },
      wrong: { choiceIds: ['pen'] },
    },

    trueFalse: {
      exercise: exercise(
        'trueFalse',
        { en: 'Al-Fatiha has seven ayat.' },
        { question: {}, key: { value: true } },
      ),
      right: { value: true },
      wrong: { value: false },
    },

    letterRecognition: {
      exercise: exercise(
        'letterRecognition',
        {},
        {
          question: {
            cue: null,
            shown: 'ـعـ',
            choices: [
              { id: 'ghayn', text: 'غ' },
              { id: 'ayn', text: 'ع' },
              { id: 'ha', text: 'ح' },
              { id: 'kha', text: 'خ' },
            ],
          },
          key: { letter: 'ع', form: 'medial', decoys: ['غ', 'ح', 'خ'], choiceId: 'ayn' },
        },
      ),
      right: { choiceId: 'ayn' },
      wrong: { choiceId: 'ghayn' },
    },

    findWord: {
      exercise: exercise(
        'findWord',
        { en: 'Find the preposition.' },
        {
          question: { text: 'ذَهَبَ الوَلَدُ إِلَى المَسْجِدِ.' },
          key: { positions: [2] },
        },
      ),
      right: { positions: [2] },
      wrong: { positions: [0] },
    },
  };

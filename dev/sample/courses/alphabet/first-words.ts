import {
  choose,
  dictate,
  figure,
  fillGaps,
  lesson,
  match,
  prose,
  soundGrid,
  worth,
  writeAnswer,
} from '../../../lessons';
import type { Materials } from '../../materials';

const WORDS = { bab: 'بَاب', bayt: 'بَيْت', kitab: 'كِتَاب', shams: 'شَمْس', qamar: 'قَمَر', najm: 'نَجْم' };

const WHAT_IS_THIS = {
  en: 'What is this?',
  fr: 'Qu’est-ce que c’est ?',
  ar: 'ماذا في الصورة؟',
  ur: 'یہ کیا ہے؟',
};

export const firstWords = ({ picture, sound }: Materials) =>
  lesson({
    title: {
      en: 'Your first words',
      fr: 'Tes premiers mots',
      ar: 'كلماتك الأولى',
      ur: 'آپ کے پہلے الفاظ',
    },
    blocks: [
      prose({
        en: `Two more things, and you can read.
          - A small circle, the **sukun**, means that a letter has no vowel.
          - An **alif after a fatha** stretches it into a long “aa”.`,
        fr: `Encore deux choses, et tu sauras lire.
          - Un petit rond, le **soukoun**, indique une lettre sans voyelle.
          - Un **alif après une fatha** l’allonge en « aa ».`,
        ar: `بقي أمران وتبدأ القراءة.
          - **السكون** دائرة صغيرة فوق الحرف الذي لا حركة له.
          - **الألف بعد الفتحة** تمدّ صوتها.`,
        ur: `دو باتیں اور، پھر آپ پڑھ سکیں گے۔
          - **جزم** (سکون) کا مطلب ہے کہ حرف پر کوئی حرکت نہیں۔
          - **زبر کے بعد الف** آواز کو لمبا کر دیتا ہے۔`,
      }),
      soundGrid(
        3,
        Object.entries(WORDS).map(([name, text]) => ({ text, audio: sound(`word-${name}`) })),
        {
          en: 'From the right: door, house, book. Then sun, moon, star.',
          fr: 'Depuis la droite : porte, maison, livre. Puis soleil, lune, étoile.',
          ar: 'اقرأ الكلمة، ثم اسمعها.',
          ur: 'دروازہ، گھر، کتاب۔ پھر سورج، چاند، ستارہ۔',
        },
      ),
      figure(picture('house'), {
        en: 'To say “This is a house”, say هَذَا بَيْت (hadha bayt).',
        fr: '« C’est une maison » se dit هَذَا بَيْت (hadha bayt).',
        ar: 'هَذَا بَيْت.',
        ur: '«یہ گھر ہے» کو عربی میں هَذَا بَيْت کہتے ہیں۔',
      }),
    ],
    practice: [
      match(
        {
          en: 'Match each word to its picture.',
          fr: 'Relie chaque mot à son image.',
          ar: 'صِل كل كلمة بصورتها.',
          ur: 'ہر لفظ کو اس کی تصویر سے ملائیں۔',
        },
        [
          [WORDS.shams, { image: picture('sun') }],
          [WORDS.qamar, { image: picture('moon') }],
          [WORDS.najm, { image: picture('star') }],
        ],
      ),
      dictate(sound('word-bab'), WORDS.bab),
      fillGaps({ ...WHAT_IS_THIS, image: picture('book') }, 'هَذَا كِتَاب', ['كتاب']),
    ],
    test: [
      choose(
        { ...WHAT_IS_THIS, image: picture('house') },
        { right: [WORDS.bayt], wrong: [WORDS.najm, WORDS.kitab] },
      ),
      worth(2, dictate(sound('word-qamar'), WORDS.qamar)),
      worth(2, fillGaps({ ...WHAT_IS_THIS, image: picture('star') }, 'هَذَا نَجْم', ['نجم'])),
      worth(
        2,
        writeAnswer(
          {
            en: 'In Arabic, write two things that you can see in the sky.',
            fr: 'Écris en arabe deux choses que l’on voit dans le ciel.',
            ar: 'اكتب شيئين تراهما في السماء.',
            ur: 'عربی میں دو چیزیں لکھیں جو آسمان پر نظر آتی ہیں۔',
          },
          'شمس، قمر',
        ),
      ),
    ],
  });

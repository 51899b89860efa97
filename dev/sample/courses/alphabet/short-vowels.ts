import {
  addVowels,
  arabic,
  choose,
  lesson,
  match,
  prose,
  repeatAfter,
  soundGrid,
  trueOrFalse,
  worth,
} from '../../../lessons';
import type { Materials } from '../../materials';

const SYLLABLES = {
  ba: 'بَ',
  bi: 'بِ',
  bu: 'بُ',
  ta: 'تَ',
  ti: 'تِ',
  tu: 'تُ',
  ma: 'مَ',
  mi: 'مِ',
  mu: 'مُ',
};

const WHICH_SOUND = {
  en: 'Which do you hear?',
  fr: 'Qu’entends-tu ?',
  ar: 'ماذا تسمع؟',
  ur: 'آپ نے کیا سنا؟',
};

export const shortVowels = ({ sound }: Materials) =>
  lesson({
    title: {
      en: 'The three short vowels',
      fr: 'Les trois voyelles brèves',
      ar: 'الحركات الثلاث',
      ur: 'زبر، زیر اور پیش',
    },
    blocks: [
      prose({
        en: `Small signs, the **harakat**, give a letter its vowel. Keep each one short.
          - **Fatha** is a stroke above the letter, and says “a”.
          - **Kasra** is a stroke below the letter, and says “i”.
          - **Damma** is a tiny waw above the letter, and says “u”.`,
        fr: `De petits signes, les **harakat**, donnent sa voyelle à la lettre. Ne les allonge pas.
          - La **fatha**, un trait dessus, se dit « a ».
          - La **kasra**, un trait dessous, se dit « i ».
          - La **damma**, un petit waw dessus, se dit « ou ».`,
        ar: `**الحركات** علامات صغيرة تبيّن صوت الحرف، وننطقها بلا مدّ.
          - **الفتحة** خط صغير فوق الحرف، نفتح معها الفم.
          - **الكسرة** خط صغير تحت الحرف، نخفض معها الفك.
          - **الضمة** واو صغيرة فوق الحرف، نضمّ معها الشفتين.`,
        ur: `**حرکات** حرف کی آواز بتاتی ہیں۔ انہیں کھینچے بغیر پڑھیں۔
          - **زبر** (فتحہ) حرف کے اوپر چھوٹی لکیر ہے۔
          - **زیر** (کسرہ) حرف کے نیچے چھوٹی لکیر ہے۔
          - **پیش** (ضمہ) حرف کے اوپر چھوٹا سا واو ہے۔`,
      }),
      soundGrid(
        3,
        Object.entries(SYLLABLES).map(([name, text]) => ({
          text,
          audio: sound(`syllable-${name}`),
        })),
        {
          en: 'Read each one yourself, then tap to check.',
          fr: 'Lis d’abord, puis touche pour vérifier.',
          ar: 'اقرأ بنفسك أولًا، ثم اضغط لتتأكد.',
          ur: 'پہلے خود پڑھیں، پھر دبا کر سنیں۔',
        },
      ),
      arabic('كَتَبَ   شَرِبَ   كَبُرَ', {
        en: 'Kataba, he wrote. Shariba, he drank. Kabura, it grew big.',
        fr: 'Kataba, il a écrit. Chariba, il a bu. Kaboura, il a grandi.',
        ar: 'انتبه إلى حركة الحرف الأوسط.',
        ur: 'اس نے لکھا، اس نے پیا، وہ بڑا ہوا۔',
      }),
    ],
    practice: [
      choose({ ...WHICH_SOUND, audio: sound('syllable-bu') }, { right: ['بُ'], wrong: ['بَ', 'بِ'] }),
      addVowels(
        {
          en: 'Listen, and add the vowels.',
          fr: 'Écoute, puis place les voyelles.',
          ar: 'استمع، ثم ضع الحركات.',
          ur: 'سنیں اور حرکات لگائیں۔',
          audio: sound('word-kataba'),
        },
        'كَتَبَ',
      ),
      repeatAfter(sound('word-kataba'), 'كَتَبَ'),
    ],
    minutes: 5,
    test: [
      choose({ ...WHICH_SOUND, audio: sound('syllable-mi') }, { right: ['مِ'], wrong: ['مَ', 'مُ'] }),
      trueOrFalse(false, {
        en: 'Kasra is written above its letter.',
        fr: 'La kasra s’écrit au-dessus de la lettre.',
        ar: 'تُكتب الكسرة فوق الحرف.',
        ur: 'زیر حرف کے اوپر لکھی جاتی ہے۔',
      }),
      worth(
        3,
        match(
          {
            en: 'Name each vowel.',
            fr: 'Nomme chaque voyelle.',
            ar: 'سمِّ كل حركة.',
            ur: 'ہر حرکت کا نام بتائیں۔',
          },
          [
            ['تَ', { en: 'Fatha', ar: 'الفتحة', ur: 'زبر' }],
            ['بِ', { en: 'Kasra', ar: 'الكسرة', ur: 'زیر' }],
            ['مُ', { en: 'Damma', ar: 'الضمة', ur: 'پیش' }],
          ],
        ),
      ),
      worth(
        3,
        addVowels(
          {
            en: 'Make it say “shariba”.',
            fr: 'Fais-lui dire « chariba ».',
            ar: 'اضبط الفعل الماضي بالحركات.',
            ur: 'حرکات لگائیں تاکہ معنی ہو «اس نے پیا»۔',
          },
          'شَرِبَ',
        ),
      ),
    ],
  });

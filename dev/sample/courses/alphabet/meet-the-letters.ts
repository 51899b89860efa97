import { ALPHABET } from '@icc/domain';
import {
  choose,
  giveNumber,
  lesson,
  listen,
  orderWords,
  pickLetter,
  prose,
  soundGrid,
  trace,
  trueOrFalse,
} from '../../../lessons';
import type { Materials } from '../../materials';

const NAMES =
  'alif ba ta tha jim hha kha dal dhal ra zay sin shin sad dad tta zza ayn ghayn fa qaf kaf lam mim nun ha waw ya'.split(
    ' ',
  );

export const meetTheLetters = ({ sound }: Materials) =>
  lesson({
    title: {
      en: 'Meet the letters',
      fr: 'Découvre les lettres',
      ar: 'تعرّف على الحروف',
      ur: 'حروف کی پہچان',
    },
    blocks: [
      prose({
        en: `Arabic has **28 letters**, and is read from **right to left**. There are no capitals.
          Many letters share a shape, and only their dots tell them apart.`,
        fr: `L’arabe compte **28 lettres** et se lit de **droite à gauche**. Il n’a pas de majuscules.
          Plusieurs lettres ont la même forme : seuls leurs points les distinguent.`,
        ar: `في العربية **ثمانية وعشرون حرفًا**، ونقرؤها **من اليمين إلى اليسار**.
          تتشابه حروف كثيرة في شكلها، ونفرّق بينها بالنقاط.`,
        ur: `عربی میں **28 حروف** ہیں اور یہ **دائیں سے بائیں** پڑھی جاتی ہے۔
          کئی حروف کی شکل ایک جیسی ہے، ان کی پہچان نقطوں سے ہوتی ہے۔`,
      }),
      soundGrid(
        4,
        ALPHABET.map((text, place) => ({ text, audio: sound(`letter-${NAMES[place]}`) })),
        {
          en: 'Start at the top right, and say each name aloud.',
          fr: 'Commence en haut à droite et répète chaque nom.',
          ar: 'ابدأ من أعلى اليمين، وردّد اسم كل حرف.',
          ur: 'اوپر دائیں طرف سے شروع کریں اور ہر نام دہرائیں۔',
        },
      ),
      listen(sound('alphabet'), {
        en: 'The whole alphabet, from alif to ya',
        fr: 'Tout l’alphabet, de alif à ya',
        ar: 'الحروف كلها من الألف إلى الياء',
        ur: 'الف سے یا تک تمام حروف',
      }),
    ],
    practice: [
      pickLetter('م', { audio: sound('letter-mim') }),
      trace('ا'),
      orderWords(
        {
          en: 'Put the first five letters in order.',
          fr: 'Range les cinq premières lettres dans l’ordre.',
          ar: 'رتّب الحروف الخمسة الأولى.',
          ur: 'پہلے پانچ حروف ترتیب سے لگائیں۔',
        },
        'ا ب ت ث ج',
      ),
    ],
    test: [
      giveNumber(28, {
        en: 'How many letters are in the Arabic alphabet?',
        fr: 'Combien de lettres compte l’alphabet arabe ?',
        ar: 'كم عدد الحروف العربية؟',
        ur: 'عربی میں کتنے حروف ہیں؟',
      }),
      trueOrFalse(false, {
        en: 'Arabic is read from left to right.',
        fr: 'L’arabe se lit de gauche à droite.',
        ar: 'نقرأ العربية من اليسار إلى اليمين.',
        ur: 'عربی بائیں سے دائیں پڑھی جاتی ہے۔',
      }),
      pickLetter('ش', { audio: sound('letter-shin') }),
      choose(
        {
          en: 'Which letter ends the alphabet?',
          fr: 'Quelle est la dernière lettre de l’alphabet ?',
          ar: 'ما آخر الحروف؟',
          ur: 'آخری حرف کون سا ہے؟',
        },
        { right: ['ي'], wrong: ['ا', 'ن', 'و'] },
      ),
    ],
  });

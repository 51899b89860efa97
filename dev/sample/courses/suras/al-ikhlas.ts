import {
  addVowels,
  arabic,
  choose,
  findWords,
  fromQuran,
  lesson,
  orderLines,
  prose,
  quran,
  recite,
  spotTajweed,
  trueOrFalse,
  wordIn,
  worth,
} from '../../../lessons';
import type { Materials } from '../../materials';
import { BY_HEART, NAME_THE_RULES, ORDER_THE_SURA } from './prompts';

export function alIkhlas({ sura }: Materials) {
  const { passage, ayat } = sura(112);

  return lesson({
    title: {
      en: 'Al-Ikhlas, and qalqala',
      fr: 'Al-Ikhlas et la qalqala',
      ar: 'سورة الإخلاص والقلقلة',
      ur: 'سورۂ اخلاص اور قلقلہ',
    },
    blocks: [
      prose({
        en: 'Allah is **One** (ahad). Everything needs Him, and He needs nothing. He has no child and no parent, and nothing is like Him.',
        fr: 'Allah est **Un** (ahad). Tout a besoin de Lui et Il n’a besoin de rien. Il n’a ni enfant ni parent, et rien ne Lui est égal.',
        ar: 'الله **واحد** لا شريك له، يحتاج إليه كل شيء وهو الغني. ليس له ولد ولا والد ولا مثيل.',
        ur: 'اللہ **ایک** (احد) ہے۔ سب اس کے محتاج ہیں اور وہ بے نیاز ہے۔ نہ اس کی اولاد ہے، نہ وہ کسی کی اولاد، اور نہ کوئی اس کے برابر ہے۔',
      }),
      quran(passage),
      prose({
        en: `# Qalqala, the echo
          Five letters bounce when they have a **sukun**, or when you **stop** on them. Let the sound echo, without adding a vowel.`,
        fr: `# La qalqala, un rebond
          Cinq lettres rebondissent quand elles portent un **soukoun** ou que l’on **s’arrête** dessus. Fais-les résonner sans ajouter de voyelle.`,
        ar: `# القلقلة
          خمسة حروف يضطرب صوتها إذا كانت **ساكنة** أو **وقفنا** عليها، فتُسمع لها نبرة من غير حركة.`,
        ur: `# قلقلہ
          پانچ حروف جب **ساکن** ہوں یا ان پر **وقف** کیا جائے تو آواز لوٹتی ہے۔ اس میں کوئی حرکت نہ ملائیں۔`,
      }),
      arabic('ق   ط   ب   ج   د', {
        en: 'Remember them as “qutbu jad”.',
        fr: 'Retiens-les ainsi : « qoutbou jad ».',
        ar: 'يجمعها قولك «قطب جد».',
        ur: 'ان کا مجموعہ «قطب جد» ہے۔',
      }),
    ],
    practice: [
      fromQuran(
        findWords(
          {
            en: 'Tap the word that means “One”.',
            fr: 'Touche le mot qui signifie « Un ».',
            ar: 'اختر الكلمة التي معناها «واحد لا شريك له».',
            ur: 'وہ لفظ چنیں جس کا معنی «ایک» ہے۔',
          },
          ayat(1),
          ['أحد'],
        ),
      ),
      spotTajweed(NAME_THE_RULES, ayat(3), { يلد: 'qalqala', يولد: 'qalqala' }),
      fromQuran(
        addVowels(
          {
            en: 'Add the signs to the sura’s first word.',
            fr: 'Place les signes sur le premier mot de la sourate.',
            ar: 'اضبط أول كلمة في السورة.',
            ur: 'سورت کے پہلے لفظ پر اعراب لگائیں۔',
          },
          wordIn(ayat(1), 'قل'),
        ),
      ),
      recite(BY_HEART, passage, { byHeart: true }),
    ],
    test: [
      choose(
        {
          en: 'Which of these are letters of qalqala?',
          fr: 'Lesquelles sont des lettres de qalqala ?',
          ar: 'أيّ هذه من حروف القلقلة؟',
          ur: 'ان میں سے قلقلہ کے حروف کون سے ہیں؟',
        },
        { right: ['ق', 'د'], wrong: ['ل', 'ك'] },
      ),
      trueOrFalse(false, {
        en: 'We bounce the qaf that begins this sura, though it has a damma.',
        fr: 'On fait rebondir le qaf qui ouvre la sourate, bien qu’il porte une damma.',
        ar: 'نقلقل القاف في أول السورة مع أنها مضمومة.',
        ur: 'سورت کے پہلے قاف پر پیش ہے، پھر بھی اس میں قلقلہ کیا جاتا ہے۔',
      }),
      worth(2, spotTajweed(NAME_THE_RULES, ayat(4), { أحد: 'qalqala' })),
      worth(
        2,
        fromQuran(
          orderLines(
            ORDER_THE_SURA,
            passage.ayat.map(({ text }) => text),
          ),
        ),
      ),
    ],
  });
}

import {
  fillGaps,
  fromQuran,
  giveNumber,
  lesson,
  orderWords,
  prose,
  quran,
  recall,
  recite,
  spotTajweed,
  worth,
  writeAnswer,
} from '../../../lessons';
import type { Materials } from '../../materials';
import { BY_HEART, COMPLETE_THE_AYA, NAME_THE_RULES, ORDER_THE_AYA } from './prompts';

export function anNas({ sura }: Materials) {
  const { passage, ayat } = sura(114);

  return lesson({
    title: {
      en: 'An-Nas, and ghunna',
      fr: 'An-Nas et la ghounna',
      ar: 'سورة الناس والغنّة',
      ur: 'سورۂ ناس اور غنہ',
    },
    blocks: [
      prose({
        en: 'In the last sura of the Quran, we ask the Lord, King and God of **all people** (an-nas) to protect us from the one who whispers evil into hearts.',
        fr: 'Dans la dernière sourate du Coran, nous demandons au Seigneur, Roi et Dieu de **tous les hommes** (an-nas) de nous protéger de celui qui souffle le mal dans les cœurs.',
        ar: 'في آخر سورة من المصحف نلجأ إلى الله، ربّنا وملكنا وإلهنا، ليحفظنا من **وسوسة الشيطان**.',
        ur: 'قرآن کی آخری سورت میں ہم **سب لوگوں** کے رب، بادشاہ اور معبود کی پناہ مانگتے ہیں، اس سے جو دلوں میں وسوسے ڈالتا ہے۔',
      }),
      quran(passage),
      prose({
        en: `# Ghunna, the hum
          When a **nun or mim has a shadda**, hum it through your nose for two counts. Pinch your nose as you try: if the sound stops, you have it.`,
        fr: `# La ghounna, un son nasal
          Quand un **noun ou un mim porte une chadda**, fais-le résonner dans le nez pendant deux temps. Pince-toi le nez : si le son s’arrête, c’est réussi.`,
        ar: `# الغنّة
          نغنّ **النون والميم المشدّدتين** من الخيشوم بمقدار حركتين. أمسك أنفك وجرّب: إذا انقطع الصوت فقد أصبت.`,
        ur: `# غنہ
          **نون یا میم پر تشدید** ہو تو آواز دو حرکت کے برابر ناک میں ٹھہرائیں۔ ناک بند کر کے دیکھیں: آواز رک جائے تو غنہ درست ہے۔`,
      }),
    ],
    practice: [
      spotTajweed(NAME_THE_RULES, ayat(6), { الجنة: 'ghunna', والناس: 'ghunna' }),
      fromQuran(orderWords(ORDER_THE_AYA, ayat(5))),
      recall(ayat(1, 6), 4),
      recite(BY_HEART, passage, { byHeart: true }),
    ],
    minutes: 10,
    test: [
      giveNumber(2, {
        en: 'For how many counts is a ghunna held?',
        fr: 'Combien de temps compte une ghounna ?',
        ar: 'كم حركةً مقدار الغنّة؟',
        ur: 'غنہ کی مقدار کتنی حرکات ہے؟',
      }),
      worth(2, spotTajweed(NAME_THE_RULES, ayat(4), { من: 'ikhfa', الخناس: 'ghunna' })),
      worth(2, fromQuran(fillGaps(COMPLETE_THE_AYA, ayat(5), ['يوسوس', 'صدور']))),
      worth(
        2,
        writeAnswer(
          {
            en: 'In your own words, what do we ask for in this sura?',
            fr: 'Avec tes mots : que demandons-nous dans cette sourate ?',
            ar: 'اكتب بأسلوبك: ماذا نسأل الله في هذه السورة؟',
            ur: 'اپنے الفاظ میں لکھیں: اس سورت میں ہم کیا مانگتے ہیں؟',
          },
          'We ask Allah to protect us from whispers that tell us to do wrong.',
        ),
      ),
    ],
  });
}

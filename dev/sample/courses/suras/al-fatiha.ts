import {
  fillGaps,
  fromQuran,
  giveNumber,
  lesson,
  match,
  orderWords,
  prose,
  quran,
  recall,
  recite,
  wordIn,
  worth,
} from '../../../lessons';
import type { Materials } from '../../materials';
import { COMPLETE_THE_AYA, MATCH_MEANINGS, ORDER_THE_AYA, READ_ALOUD } from './prompts';

export function alFatiha({ sura }: Materials) {
  const { passage, ayat } = sura(1);
  const word = (spelling: string) => wordIn(ayat(1, 7), spelling);

  return lesson({
    title: {
      en: 'Al-Fatiha, the Opening',
      fr: 'Al-Fatiha, l’Ouverture',
      ar: 'سورة الفاتحة',
      ur: 'سورۂ فاتحہ',
    },
    blocks: [
      prose({
        en: 'The Quran opens with these **seven ayat**, and we recite them in every rak‘a of the prayer.',
        fr: 'Le Coran s’ouvre sur ces **sept versets**, que nous récitons à chaque rak‘a de la prière.',
        ar: 'يُفتتح المصحف بهذه **الآيات السبع**، ونقرؤها في كل ركعة من الصلاة.',
        ur: 'قرآن ان **سات آیات** سے شروع ہوتا ہے، اور ہم انہیں ہر نماز میں پڑھتے ہیں۔',
      }),
      quran(passage),
      prose({
        en: `# What we are saying
          - We give all **praise** (al-hamd) to Allah, the **Lord** (Rabb) of the worlds, the Most Merciful, Master of the **Day** (yawm) of Judgement.
          - We worship Him alone, and ask Him alone for help.
          - We ask Him to guide us along the straight **path** (as-sirat).`,
        fr: `# Ce que nous disons
          - Toute **louange** (al-hamd) revient à Allah, **Seigneur** (Rabb) des mondes, le Très Miséricordieux, Maître du **Jour** (yawm) du Jugement.
          - Nous n’adorons que Lui et ne demandons secours qu’à Lui.
          - Nous Lui demandons de nous guider sur le droit **chemin** (as-sirat).`,
        ar: `# ماذا نقول فيها؟
          - نحمد الله، أي **نثني** عليه، فهو الرب **المالك المدبّر**، وإليه الحساب.
          - نعبده وحده، ونستعين به وحده.
          - نسأله الهداية إلى الصراط، وهو **الطريق** الذي لا عوج فيه.`,
        ur: `# ہم کیا کہتے ہیں؟
          - سب **تعریف** (حمد) اللہ کے لیے ہے، جو جہانوں کا **پروردگار** (رب)، نہایت مہربان اور بدلے کے **دن** (یوم) کا مالک ہے۔
          - ہم اسی کی عبادت کرتے ہیں اور اسی سے مدد مانگتے ہیں۔
          - ہم اس سے سیدھا **راستہ** (صراط) مانگتے ہیں۔`,
      }),
    ],
    practice: [
      fromQuran(orderWords(ORDER_THE_AYA, ayat(2))),
      fromQuran(
        match(MATCH_MEANINGS, [
          [word('الحمد'), { en: 'Praise', fr: 'La louange', ar: 'الثناء', ur: 'تعریف' }],
          [word('رب'), { en: 'Lord', fr: 'Seigneur', ar: 'المالك المدبّر', ur: 'پروردگار' }],
          [word('الصراط'), { en: 'The path', fr: 'Le chemin', ar: 'الطريق', ur: 'راستہ' }],
        ]),
      ),
      recall(ayat(2, 5)),
      recite(READ_ALOUD, passage),
    ],
    test: [
      giveNumber(7, {
        en: 'How many ayat are in al-Fatiha?',
        fr: 'Combien de versets compte al-Fatiha ?',
        ar: 'كم عدد آيات سورة الفاتحة؟',
        ur: 'سورۂ فاتحہ میں کتنی آیات ہیں؟',
      }),
      worth(2, fromQuran(fillGaps(COMPLETE_THE_AYA, ayat(5), ['نعبد', 'نستعين']))),
      fromQuran(orderWords(ORDER_THE_AYA, ayat(4))),
      worth(3, recall(ayat(6, 7))),
    ],
  });
}

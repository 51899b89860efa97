import {
  arabic,
  figure,
  fillGaps,
  findWords,
  fromQuran,
  lesson,
  prose,
  quran,
  recall,
  recite,
  sortInto,
  spotTajweed,
  worth,
} from '../../../lessons';
import type { Materials } from '../../materials';
import { COMPLETE_THE_AYA, NAME_THE_RULES, READ_ALOUD } from './prompts';

const IZHAR = { en: 'Izhar', ar: 'الإظهار', ur: 'اظہار' };
const IKHFA = { en: 'Ikhfa', ar: 'الإخفاء', ur: 'اخفا' };

export function alFalaq({ picture, sura }: Materials) {
  const { passage, ayat } = sura(113);

  return lesson({
    title: {
      en: 'Al-Falaq, and nun sakina',
      fr: 'Al-Falaq et le noun sans voyelle',
      ar: 'سورة الفلق والنون الساكنة',
      ur: 'سورۂ فلق اور نون ساکن',
    },
    blocks: [
      figure(picture('daybreak'), {
        en: 'Al-falaq is the daybreak. We ask its Lord to keep us from every harm.',
        fr: 'Al-falaq, c’est l’aube. Nous demandons à son Seigneur de nous garder de tout mal.',
        ar: 'الفلق هو الصبح، ونسأل ربه أن يحفظنا من كل شر.',
        ur: 'فلق صبح کو کہتے ہیں۔ ہم ہر شر سے اس کے رب کی پناہ مانگتے ہیں۔',
      }),
      quran(passage),
      prose({
        en: `# Clear or hidden?
          After a nun with no vowel, or a tanwin, look at the next letter. This sura has two of the four rules.
          - **Izhar:** before the six throat letters, say the nun clearly.
          - **Ikhfa:** before fifteen other letters, hide it in a hum through the nose, for two counts.`,
        fr: `# Clair ou caché ?
          Après un noun sans voyelle ou un tanwin, regarde la lettre suivante. Cette sourate contient deux des quatre règles.
          - **Izhar :** devant les six lettres de la gorge, prononce nettement le noun.
          - **Ikhfa :** devant quinze autres lettres, cache-le dans un son nasal de deux temps.`,
        ar: `# إظهار أم إخفاء؟
          انظر إلى الحرف الذي بعد النون الساكنة أو التنوين. في هذه السورة حكمان من الأحكام الأربعة.
          - **الإظهار:** ننطق النون واضحة قبل حروف الحلق الستة.
          - **الإخفاء:** نخفيها بغنّة مقدارها حركتان قبل خمسة عشر حرفًا.`,
        ur: `# اظہار یا اخفا؟
          نون ساکن یا تنوین کے بعد والا حرف دیکھیں۔ اس سورت میں چار میں سے دو قاعدے ہیں۔
          - **اظہار:** چھ حروفِ حلقی سے پہلے نون صاف پڑھیں۔
          - **اخفا:** پندرہ حروف سے پہلے نون کو ناک میں چھپا کر دو حرکت کے برابر غنہ کریں۔`,
      }),
      arabic('ء   ه   ع   ح   غ   خ', IZHAR),
      arabic('ت   ث   ج   د   ذ\nز   س   ش   ص   ض\nط   ظ   ف   ق   ك', IKHFA),
    ],
    practice: [
      sortInto(
        {
          en: 'Which rule does each letter bring?',
          fr: 'Quelle règle chaque lettre entraîne-t-elle ?',
          ar: 'ما حكم النون الساكنة قبل كل حرف؟',
          ur: 'ہر حرف سے پہلے نون ساکن کا کیا قاعدہ ہے؟',
        },
        [
          [IZHAR, ['ء', 'ع', 'ح']],
          [IKHFA, ['ش', 'ت', 'ق']],
        ],
      ),
      spotTajweed(NAME_THE_RULES, ayat(3), { ومن: 'ikhfa', غاسق: 'izhar' }),
      recall(ayat(1, 3), 3),
      recite(READ_ALOUD, passage),
    ],
    test: [
      fromQuran(
        findWords(
          {
            en: 'Tap the word that means “the daybreak”.',
            fr: 'Touche le mot qui signifie « l’aube ».',
            ar: 'اختر الكلمة التي معناها «الصبح».',
            ur: 'وہ لفظ چنیں جس کا معنی «صبح» ہے۔',
          },
          ayat(1),
          ['الفلق'],
        ),
      ),
      fromQuran(fillGaps(COMPLETE_THE_AYA, ayat(2), ['خلق'])),
      worth(
        3,
        spotTajweed(NAME_THE_RULES, ayat(5), { ومن: 'ikhfa', حاسد: 'izhar', حسد: 'qalqala' }),
      ),
    ],
  });
}

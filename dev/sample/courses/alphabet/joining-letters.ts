import {
  arabic,
  buildWord,
  completeTable,
  figure,
  findWords,
  lesson,
  nameForm,
  prose,
  sortInto,
  trace,
  trueOrFalse,
  worth,
} from '../../../lessons';
import type { Materials } from '../../materials';

export const joiningLetters = ({ picture, sound }: Materials) =>
  lesson({
    title: {
      en: 'Letters hold hands',
      fr: 'Les lettres se donnent la main',
      ar: 'الحروف تتّصل',
      ur: 'حروف کو ملانا',
    },
    blocks: [
      prose({
        en: 'In a word, letters join their neighbours. A letter may lose its tail, but it always **keeps its dots**.',
        fr: 'Dans un mot, les lettres s’attachent. Une lettre peut perdre sa queue, mais elle **garde ses points**.',
        ar: 'تتّصل الحروف في الكلمة، فيتغيّر شكل الحرف **وتبقى نقاطه**.',
        ur: 'لفظ میں حروف آپس میں مل جاتے ہیں۔ شکل بدل سکتی ہے، مگر **نقطے وہی رہتے ہیں**۔',
      }),
      arabic('ب   بـ   ـبـ   ـب', {
        en: 'Ba alone, then at the start, middle and end of a word',
        fr: 'Ba seul, puis au début, au milieu et à la fin d’un mot',
        ar: 'الباء منفردة، ثم في أول الكلمة ووسطها وآخرها',
        ur: 'با الگ، پھر لفظ کے شروع، درمیان اور آخر میں',
      }),
      prose({
        en: `# Six letters let go
          These join the letter before them, but never the one after.`,
        fr: `# Six lettres lâchent la main
          Elles s’attachent à la lettre précédente, jamais à la suivante.`,
        ar: `# ستة حروف تترك اليد
          تتّصل بما قبلها، ولا تتّصل بما بعدها.`,
        ur: `# چھ حروف ہاتھ چھوڑ دیتے ہیں
          یہ پچھلے حرف سے ملتے ہیں، اگلے سے کبھی نہیں۔`,
      }),
      arabic('ا   د   ذ   ر   ز   و', {}),
      figure(picture('door'), {
        en: 'A door is باب (bab). Its alif lets go, so the last ba stands alone.',
        fr: 'Une porte se dit باب (bab). Après le alif, le dernier ba reste seul.',
        ar: 'في كلمة «باب» لا تتّصل الألف بما بعدها، فتبقى الباء الأخيرة منفردة.',
        ur: 'دروازے کو «باب» کہتے ہیں۔ الف کے بعد آخری با الگ رہتی ہے۔',
      }),
    ],
    practice: [
      nameForm('ت', 'medial'),
      trace('ب', 'initial'),
      buildWord(
        {
          en: 'Build “bab”, a door.',
          fr: 'Construis « bab », une porte.',
          ar: 'كوّن اسم ما في الصورة.',
          ur: 'دروازے کا عربی نام بنائیں۔',
          image: picture('door'),
          audio: sound('word-bab'),
        },
        'باب',
      ),
      sortInto(
        {
          en: 'Does it join the next letter?',
          fr: 'S’attache-t-elle à la lettre suivante ?',
          ar: 'هل يتّصل الحرف بما بعده؟',
          ur: 'کیا یہ اگلے حرف سے ملتا ہے؟',
        },
        [
          [{ en: 'Joins', fr: 'Oui', ar: 'يتّصل', ur: 'ملتا ہے' }, ['ب', 'س', 'م']],
          [{ en: 'Lets go', fr: 'Non', ar: 'لا يتّصل', ur: 'نہیں ملتا' }, ['د', 'ر', 'و']],
        ],
      ),
      findWords(
        {
          en: 'Tap the two words that begin with ba.',
          fr: 'Touche les deux mots qui commencent par ba.',
          ar: 'اختر الكلمتين اللتين تبدآن بالباء.',
          ur: 'با سے شروع ہونے والے دو الفاظ چنیں۔',
        },
        'تمر بيت ثوب نجم بحر',
        ['بيت', 'بحر'],
      ),
    ],
    test: [
      nameForm('ث', 'initial'),
      trueOrFalse(true, {
        en: 'Alif never joins the letter after it.',
        fr: 'Alif ne s’attache jamais à la lettre suivante.',
        ar: 'الألف لا تتّصل بما بعدها.',
        ur: 'الف اگلے حرف سے کبھی نہیں ملتا۔',
      }),
      worth(
        3,
        completeTable(
          {
            en: 'Join the letters into words.',
            fr: 'Attache les lettres pour former des mots.',
            ar: 'صِل الحروف لتكوّن كلمات.',
            ur: 'حروف ملا کر الفاظ بنائیں۔',
          },
          [
            { en: 'Letters', fr: 'Lettres', ar: 'الحروف', ur: 'حروف' },
            { en: 'Word', fr: 'Mot', ar: 'الكلمة', ur: 'لفظ' },
          ],
          [
            ['ب ي ت', 'بيت'],
            ['ت م ر', 'تمر'],
            ['ث و ب', 'ثوب'],
          ],
        ),
      ),
    ],
  });

import {
  arabic,
  choose,
  figure,
  fillGaps,
  giveNumber,
  lesson,
  match,
  orderWords,
  prose,
} from '../../lessons';
import type { Materials, SampleCourse } from '../materials';

const COUNT_UP = {
  en: 'Count upwards.',
  fr: 'Compte dans l’ordre croissant.',
  ar: 'رتّب تصاعديًا.',
  ur: 'چھوٹے سے بڑے کی طرف گنیں۔',
};
const NAME_THE_DIGITS = {
  en: 'Match each number to its name.',
  fr: 'Relie chaque nombre à son nom.',
  ar: 'صِل كل عدد باسمه.',
  ur: 'ہر عدد کو اس کے نام سے ملائیں۔',
};
const HOW_MANY = {
  en: 'How many stars?',
  fr: 'Combien d’étoiles ?',
  ar: 'كم نجمًا ترى؟',
  ur: 'کتنے ستارے ہیں؟',
};

const oneToFive = ({ picture }: Materials) =>
  lesson({
    title: { en: 'One to five', fr: 'De un à cinq', ar: 'من واحد إلى خمسة', ur: 'ایک سے پانچ' },
    blocks: [
      figure(picture('fiveStars'), {
        en: 'Point to each star as you count.',
        fr: 'Montre chaque étoile en comptant.',
        ar: 'أشِر إلى كل نجم وأنت تعدّ.',
        ur: 'گنتے ہوئے ہر ستارے پر انگلی رکھیں۔',
      }),
      arabic('١ وَاحِد\n٢ اِثْنَان\n٣ ثَلَاثَة\n٤ أَرْبَعَة\n٥ خَمْسَة', {}),
    ],
    practice: [
      match(NAME_THE_DIGITS, [
        ['١', 'وَاحِد'],
        ['٣', 'ثَلَاثَة'],
        ['٤', 'أَرْبَعَة'],
      ]),
      choose(
        { ...HOW_MANY, image: picture('fiveStars') },
        { right: ['خَمْسَة'], wrong: ['أَرْبَعَة', 'اِثْنَان'] },
      ),
    ],
  });

const sixToTen = () =>
  lesson({
    title: { en: 'Six to ten', fr: 'De six à dix', ar: 'من ستة إلى عشرة', ur: 'چھ سے دس' },
    blocks: [
      arabic('٦ سِتَّة\n٧ سَبْعَة\n٨ ثَمَانِيَة\n٩ تِسْعَة\n١٠ عَشَرَة', {}),
      prose({
        en: '**Seven** opens upwards and **eight** opens downwards. Zero is just a dot.',
        fr: 'Le **sept** s’ouvre vers le haut et le **huit** vers le bas. Le zéro est un simple point.',
        ar: '**السبعة** مفتوحة إلى أعلى، **والثمانية** إلى أسفل. أما الصفر فنقطة.',
        ur: 'عربی میں **سات** اوپر کو کھلتا ہے اور **آٹھ** نیچے کو۔ صفر بس ایک نقطہ ہے۔',
      }),
    ],
    practice: [
      match(NAME_THE_DIGITS, [
        ['٦', 'سِتَّة'],
        ['٧', 'سَبْعَة'],
        ['٨', 'ثَمَانِيَة'],
      ]),
    ],
    test: [
      giveNumber(9, 'خَمْسَة + أَرْبَعَة = ؟'),
      orderWords(COUNT_UP, 'وَاحِد اِثْنَان ثَلَاثَة أَرْبَعَة خَمْسَة'),
      fillGaps(COUNT_UP, 'سِتَّة، سَبْعَة، ثَمَانِيَة', ['سبعة']),
    ],
  });

export const numbers: SampleCourse = {
  title: { en: 'Counting to ten', fr: 'Compter jusqu’à dix', ar: 'نعدّ إلى عشرة', ur: 'دس تک گنتی' },
  description: {
    en: 'The digits that number every aya, and their names.',
    fr: 'Les chiffres qui numérotent les versets, et leurs noms.',
    ar: 'الأرقام التي تُرقَّم بها الآيات، وأسماؤها.',
    ur: 'آیات کے نمبروں والے ہندسے اور ان کے عربی نام۔',
  },
  language: 'en',
  lessons: [oneToFive, sixToTen],
};

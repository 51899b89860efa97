import type { SampleCourse } from '../../materials';
import { boatLetters } from './boat-letters';
import { firstWords } from './first-words';
import { joiningLetters } from './joining-letters';
import { meetTheLetters } from './meet-the-letters';
import { shortVowels } from './short-vowels';

export const alphabet: SampleCourse = {
  title: {
    en: 'The Arabic alphabet',
    fr: 'L’alphabet arabe',
    ar: 'الحروف العربية',
    ur: 'عربی حروفِ تہجی',
  },
  description: {
    en: 'Hear the letters, write them, join them and read your first words.',
    fr: 'Écoute les lettres, écris-les, attache-les et lis tes premiers mots.',
    ar: 'اسمع الحروف واكتبها وصِلها، ثم اقرأ كلماتك الأولى.',
    ur: 'حروف سنیں، لکھیں، ملائیں اور اپنے پہلے الفاظ پڑھیں۔',
  },
  language: 'en',
  lessons: [meetTheLetters, boatLetters, joiningLetters, shortVowels, firstWords],
};

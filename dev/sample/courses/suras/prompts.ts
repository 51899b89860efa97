export const ORDER_THE_AYA = {
  en: 'Put the words of the aya in order.',
  fr: 'Remets les mots du verset dans l’ordre.',
  ar: 'رتّب كلمات الآية.',
  ur: 'آیت کے الفاظ ترتیب سے لگائیں۔',
};

export const ORDER_THE_SURA = {
  en: 'Put the ayat in order.',
  fr: 'Remets les versets dans l’ordre.',
  ar: 'رتّب الآيات.',
  ur: 'آیات ترتیب سے لگائیں۔',
};

export const COMPLETE_THE_AYA = {
  en: 'Complete the aya.',
  fr: 'Complète le verset.',
  ar: 'أكمل الآية.',
  ur: 'آیت مکمل کریں۔',
};

export const MATCH_MEANINGS = {
  en: 'Match each word to its meaning.',
  fr: 'Relie chaque mot à son sens.',
  ar: 'صِل كل كلمة بمعناها.',
  ur: 'ہر لفظ کو اس کے معنی سے ملائیں۔',
};

export const NAME_THE_RULES = {
  en: 'Find the rules, stopping at the end of each aya.',
  fr: 'Trouve les règles, en t’arrêtant à la fin de chaque verset.',
  ar: 'استخرج الأحكام، مع الوقف على رأس كل آية.',
  ur: 'ہر آیت کے آخر پر وقف کرتے ہوئے قواعد تلاش کریں۔',
};

export const READ_ALOUD = {
  en: 'Read the sura to your teacher, slowly.',
  fr: 'Lis lentement la sourate à ton professeur.',
  ar: 'اقرأ السورة على معلّمك بتمهّل.',
  ur: 'استاد کو سورت ٹھہر ٹھہر کر سنائیں۔',
};

export const BY_HEART = {
  en: 'Recite the sura by heart.',
  fr: 'Récite la sourate par cœur.',
  ar: 'سمّع السورة من حفظك.',
  ur: 'سورت زبانی سنائیں۔',
};

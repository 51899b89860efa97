import type { Language } from '@icc/domain';

// A card is in the families' language, whatever the console's is.

const en = {
  scan: 'Scan to join the class',
  or: 'Or open this address, and enter the class code.',
  children: 'A child needs no email address: a parent’s account serves the whole family.',
};

export const CARD_WORDS: Record<Language, typeof en> = {
  en,
  fr: {
    scan: 'Scannez pour rejoindre la classe',
    or: 'Ou ouvrez cette adresse et saisissez le code de la classe.',
    children:
      'Un enfant n’a pas besoin d’e-mail\u00a0: le compte d’un parent suffit à toute la famille.',
  },
  ar: {
    scan: 'امسح الرمز للانضمام إلى الفصل',
    or: 'أو افتح هذا العنوان وأدخل رمز الفصل.',
    children: 'لا يحتاج الطفل إلى بريد إلكتروني، فحساب أحد الوالدين يكفي العائلة كلها.',
  },
  ur: {
    scan: 'کلاس میں شامل ہونے کے لیے اسکین کریں',
    or: 'یا یہ پتا کھول کر کلاس کا کوڈ درج کریں۔',
    children: 'بچے کو ای میل کی ضرورت نہیں: والدین کا ایک اکاؤنٹ پورے گھر کے لیے کافی ہے۔',
  },
};

import type { NotificationKind } from '@icc/api';
import type { Language } from '@icc/domain';

/** Fixed sentences: a push crosses other companies' servers, and shows on a locked screen. */
export const PUSH_STRINGS: Record<NotificationKind, Record<Language, string>> = {
  graded: {
    en: 'Your teacher has corrected your work.',
    fr: 'Votre enseignant a corrigé votre travail.',
    ar: 'صحّح معلمك عملك.',
    ur: 'آپ کے استاد نے آپ کا کام جانچ لیا ہے۔',
  },
  homework: {
    en: 'You have new homework.',
    fr: 'Vous avez un nouveau devoir.',
    ar: 'لديك واجب جديد.',
    ur: 'آپ کو نیا ہوم ورک ملا ہے۔',
  },
  reminder: {
    en: 'Your teacher is waiting for your homework.',
    fr: 'Votre enseignant attend votre devoir.',
    ar: 'معلمك ينتظر واجبك.',
    ur: 'آپ کے استاد آپ کے ہوم ورک کے منتظر ہیں۔',
  },
  reply: {
    en: 'Your teacher has sent you a message.',
    fr: 'Votre enseignant vous a envoyé un message.',
    ar: 'أرسل إليك معلمك رسالة.',
    ur: 'آپ کے استاد نے آپ کو پیغام بھیجا ہے۔',
  },
  announcement: {
    en: 'Your teacher has an announcement for the class.',
    fr: 'Votre enseignant a une annonce pour la classe.',
    ar: 'نشر معلمك إعلانًا للفصل.',
    ur: 'آپ کے استاد نے جماعت کے لیے اعلان کیا ہے۔',
  },
  live: {
    en: 'Your live class has started.',
    fr: 'Votre cours en direct a commencé.',
    ar: 'بدأت حصتك المباشرة.',
    ur: 'آپ کی لائیو کلاس شروع ہو گئی ہے۔',
  },
};

import type { SampleCourse } from '../../materials';
import { alFalaq } from './al-falaq';
import { alFatiha } from './al-fatiha';
import { alIkhlas } from './al-ikhlas';
import { anNas } from './an-nas';

export const suras: SampleCourse = {
  title: {
    en: 'Al-Fatiha and the last suras',
    fr: 'Al-Fatiha et les dernières sourates',
    ar: 'الفاتحة والمعوّذات',
    ur: 'سورۂ فاتحہ اور آخری سورتیں',
  },
  description: {
    en: 'Four suras for your daily prayers, with their meaning and first rules of tajweed, in the reading of Hafs.',
    fr: 'Quatre sourates pour la prière, avec leur sens et les premières règles de tajwid, selon la lecture de Hafs.',
    ar: 'أربع سور لصلاتك، مع معانيها ومبادئ التجويد، برواية حفص.',
    ur: 'نماز کے لیے چار سورتیں، ان کے معنی اور تجوید کے ابتدائی قواعد، روایتِ حفص کے مطابق۔',
  },
  language: 'en',
  lessons: [alFatiha, alIkhlas, alFalaq, anNas],
};

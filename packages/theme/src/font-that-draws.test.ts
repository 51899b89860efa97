import { fontThatDraws } from './font-that-draws';

test.each([
  ['plain Arabic', 'الدرس ٣: سُورَة', 'tajawal', 'ar', 'tajawal'],
  [
    'an Urdu name in an English interface',
    'عائشہ صدیقی',
    'readex-pro',
    'en',
    'ibm-plex-sans-arabic',
  ],
  ['all of an Urdu interface alike', 'سبق', 'tajawal', 'ur', 'ibm-plex-sans-arabic'],
  ['Urdu, where the theme has its letters', 'پیش رفت', 'cairo', 'ur', 'cairo'],
  ['a title pasted from a mushaf', 'ٱلرَّحْمَٰن', 'cairo', 'ar', 'ibm-plex-sans-arabic'],
])('%s gets one font that can draw it whole', (_, words, chosen, language, font) => {
  expect(fontThatDraws(words, chosen, language)).toBe(font);
});

import { hasArabic, textDirection } from './direction';

test.each([
  ['1. «كتاب» means book', 'rtl'],
  ['٣ Écris كتاب', 'ltr'],
  ['یہ', 'rtl'],
  ['﷽', 'rtl'],
  ['١٢ + 3', null],
  ['', null],
])('%s runs %s', (text, direction) => {
  expect(textDirection(text)).toBe(direction);
});

test('Arabic is found anywhere in a text, in presentation forms too', () => {
  expect(['book ﻛﺘﺎﺏ', 'a ب', '\ufeffbook'].map(hasArabic)).toEqual([true, true, false]);
});

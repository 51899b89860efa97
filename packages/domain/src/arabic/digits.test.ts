import { toArabicDigits, toWesternDigits } from './digits';

test('digits change their set and nothing else changes', () => {
  expect(toWesternDigits('آية ٠١٩ ۰۴۹ 7')).toBe('آية 019 049 7');
  expect(toArabicDigits(1095)).toBe('١٠٩٥');
});

import { glyphText, spell } from '.';

test.each([
  ['joins every letter', 'كَتَبَ', 'كـ ـتـ ـب'],
  ['starts afresh after a letter that does not join', 'مدرسة', 'مـ ـد ر سـ ـة'],
  ['leaves letters apart that never join', 'وردة', 'و ر د ة'],
  ['takes lam-alef as one letter', 'سَلَام', 'سـ ـلا م'],
  ['takes lam-alef with a hamza as one letter', 'الأرض', 'ا لأ ر ض'],
  ['joins nothing to a hamza on the line', 'شَيْءٌ', 'شـ ـي ء'],
  ['joins a hamza by its seat', 'سؤال', 'سـ ـؤ ا ل'],
  ["gives the mushaf's floating hamza a tooth", 'شَيْـ\u0654\u064bا', 'شـ ـيـ ـئـ ـا'],
  ['reads presentation forms and drops tatweel', '\ufe91ـ\ufe8e\ufe8f', 'بـ ـا ب'],
])('spelling %s', (_outcome, word, forms) => {
  expect(spell(word).map(glyphText).join(' ')).toBe(forms);
});

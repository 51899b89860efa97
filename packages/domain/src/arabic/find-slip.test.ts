import { findSlip } from './find-slip';

const EXACT = { vowels: 'ignored', spelling: 'exact' };
const VOWELLED = { vowels: 'required', spelling: 'exact' };
const AYA = 'قُلْ هُوَ ٱللَّهُ أَحَدٌ ﴿١﴾';

test.each([
  [AYA, ' ؟ ', 'empty', ''],
  [AYA, 'قل هو الله احد.', 'hamza', 'احد'],
  ['سؤال', 'سئال', 'hamza', 'سئال'],
  ['ٱلسَّمَآءِ', 'السما', 'hamza', 'السما'],
  ['ٱلصَّلَوٰةَ', 'الصلاہ', 'taMarbuta', 'الصلاہ'],
  ['la prière', 'La Priere', 'accent', 'Priere'],
  [AYA, 'كل هو الله أحد', 'spelling', 'كل'],
  ['على', 'علي', 'spelling', 'علي'],
  ['إن شاء الله', 'إنشاء الله', 'spelling', 'إنشاء'],
  ['يَـٰٓأَيُّهَا ٱلنَّاسُ', 'يا أيها الناص', 'spelling', 'الناص'],
  ['يَـٰٓأَيُّهَا ٱلنَّاسُ', 'يا ايها الناس', 'hamza', 'ايها'],
  ['يَـٰٓأَيُّهَا ٱلنَّاسُ', 'أيها الناس', 'missingWord', ''],
  [AYA, 'قل هو الله', 'missingWord', ''],
  [AYA, 'قل الله أحد', 'missingWord', ''],
  [AYA, 'قل هو ربي الله أحد', 'extraWord', 'ربي'],
  [AYA, 'قل هو الله أحد الصمد', 'extraWord', 'الصمد'],
  [AYA, 'قل الله هو أحد', 'wordOrder', 'الله'],
  ['كتاب', 'مدرسة', 'different', 'مدرسة'],
  ['ب', 'ت', 'different', 'ت'],
  ['114', '113', 'different', '113'],
])('%s answered %s is a slip of kind %s', (key, answer, kind, word) => {
  expect(findSlip(key, answer, EXACT)).toEqual({ kind, word });
});

test('a right answer has no slip', () => {
  expect(findSlip(AYA, 'قل هو الله أحد', EXACT)).toBeNull();
});

test('vowels are blamed only once every letter is right', () => {
  expect(findSlip(AYA, 'قُلْ هُوَ اللَّهَ أَحَدٌ', VOWELLED)).toEqual({ kind: 'vowels', word: 'اللَّهَ' });
  expect(findSlip('يَـٰقَوْمِ', 'يَا قَوْمُ', VOWELLED)).toEqual({ kind: 'vowels', word: 'قَوْمُ' });
  expect(findSlip(AYA, 'قل هو الله أهد', VOWELLED)).toEqual({ kind: 'spelling', word: 'أهد' });
});

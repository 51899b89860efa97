import cases from './marking-cases.json';
import { matchesText } from './matches-text';

const EXACT = { vowels: 'ignored', spelling: 'exact' };
const LENIENT = { vowels: 'ignored', spelling: 'lenient' };
const VOWELLED = { vowels: 'required', spelling: 'exact' };

test.each(cases)('the model-labelled case is marked $correct: $why', (given) => {
  const { key, answer, vowels, spelling, correct } = given;
  expect(matchesText(key, answer, { vowels, spelling })).toBe(correct);
});

describe('by default', () => {
  test.each([
    ['رَءُوفٌ', 'رؤوف'],
    ['جَآءُو', 'جاؤوا'],
    ['مَسْـُٔولًا', 'مسئولا'],
    ['قرؤوا', 'قرأوا'],
    ['شؤون', 'شئون'],
    ['ثلاثمائة', 'ثلاثمئة'],
    ['مِا۟ئَةَ', 'مئة'],
    ['دَاوُۥدَ', 'داود'],
    ['ٱلْقُرْءَانَ', 'القرآن'],
    ['ءَامَنُوا۟', 'ءامنوا'],
    ['يَـٰٓأَيُّهَا ٱلنَّاسُ', 'ياأيها الناس'],
    ['وَيَـٰقَوْمِ ٱعْمَلُوا۟', 'ويا قوم اعملوا'],
    ['وَبِٱلۡأٓخِرَةِ', 'وبالآخرة'],
    ['أُوْلَٰٓئِكَ', 'أولئك'],
    ['ٱمۡرِيٕٖ', 'امرئ'],
    ['يَتۡلُواْ', 'يتلو'],
    ['موسى', 'موسیٰ'],
    ['الصلاة', 'الصلوٰۃ'],
    ['بها هذا', 'بھا ہٰذا'],
    ['الله', 'اﷲ'],
    ['كتب', 'ﻛ\ufe77ﺘ\ufe76ﺐ'],
    ['محمدﷺ', 'محمد صلى الله عليه وسلم'],
    ['قل هو الله أحد (1) الله الصمد (2)', 'قل هو الله أحد الله الصمد'],
    ['ٱللَّهُ ٱلصَّمَدُ ٢ لَمۡ يَلِدۡ', 'الله الصمد، لم يلد'],
    ['٣٫٥', '3,5'],
    ['1, 2, 3', '1,2,3'],
    ['sœur', 'Soeur'],
    ['peut-être !', 'peut être'],
    ['Qurʾan', 'Quran'],
    ['یہ کتاب ہے۔', 'يه كتاب هے'],
    ['ـَ', '\u064e'],
  ])('%s and %s match, whichever is the key', (a, b) => {
    expect(matchesText(a, b, EXACT)).toBe(true);
    expect(matchesText(b, a, EXACT)).toBe(true);
  });

  test.each([
    ['الكتب', 'ٱلْكِتَـٰبُ'],
    ['مستشفى', 'مستشفي'],
    ['يُوحِىٓ', 'يوحى'],
    ['ٱلَّذَيْنِ', 'الذين'],
    ['بِٱلْوَحْىِ', 'بالوحيي'],
    ['وَسْـَٔلْ', 'وسأل'],
    ['يدعو', 'يدعوا'],
    ['لَعَنَتْ', 'لعنة'],
    ['شَجَرَةٌ', 'شَجَرَتٌ'],
    ['سُؤَالٌ', 'سُءَالٌ'],
    ['دَائِمٌ', 'دَاءِمٌ'],
    ['السَّمَاءِ', 'السَّمَائِ'],
    ['خَاطِئُونَ', 'خاطؤون'],
    ['ٱلْمَلَأُ', 'الملإ'],
    ['شيء', 'شئ'],
    ['هَـٰذَا', 'هاذا'],
    ['إن شاء الله', 'إنشاء الله'],
    ['کہا', 'کھا'],
    ['لڑکی', 'لڑکے'],
    ['ہیں', 'ہین'],
    ['الآية (7)', 'الآية (6)'],
    ['٧ آيات', 'آيات'],
    ['-3', '3'],
    ['1/2', '1.2'],
    ['2 + 2', '2 × 2'],
    ['\u064e', '\u064f'],
    ['؟', '!'],
    ['', ''],
  ])('%s and %s differ, whichever is the key', (a, b) => {
    expect(matchesText(a, b, EXACT)).toBe(false);
    expect(matchesText(b, a, EXACT)).toBe(false);
  });
});

test.each([
  ['ءَامَنُوا۟', 'امنوا', true],
  ['ٱلصَّلَوٰةَ', 'الصلاه', true],
  ['اَحَدٌ', 'أحد', true],
  ['Ṣalāh', 'salah', true],
  ['قَالَ', 'قأل', false],
  ['مؤمن', 'مومن', false],
  ['prière', 'priére', false],
  ['à', 'a', false],
])('with lenient spelling, %s answered %s is %s', (key, answer, verdict) => {
  expect(matchesText(key, answer, LENIENT)).toBe(verdict);
});

test.each([
  ['الكتابُ', 'الْكِتَابُ', true],
  ['الكتابُ', 'الْكِتَابَ', false],
  ['مُوظَّفٌ', 'مُوَظَّفٌ', true],
  ['قَالَ', 'قالَ', true],
  ['قَالَ', 'قِالَ', false],
  ['يَكْتُبُ', 'يَكتُبُ', true],
  ['يَكْتُبُ', 'يَكَتُبُ', false],
  ['يَقُولُ', 'يَقُوَلُ', false],
  ['عَلِمَ', 'عَلِّمَ', false],
  ['كَتَبَ', 'كَتَبَ\u064e', true],
  ['كَتَبَ', 'كَتَبَ\u064f', false],
  ['هَـٰذَا', 'هذَا', true],
  ['هَذَا', 'هٰذَا', true],
  ['ٱللَّهِ', 'اللّٰہِ', true],
  ['ٱللَّهِ', 'اللُّهِ', false],
  ['عِندَ ٱللَّهِ', 'عِنْدَ اللهِ', true],
  ['عِندَ ٱللَّهِ', 'عِنَدَ اللهِ', false],
  ['هُدٗى', 'هُدىً', true],
  ['أَلِيمُۢ', 'أَلِيمٌ', true],
  ['غَنِيًّا', 'غَنِیّاً', true],
  ['بَّ', 'بَ', false],
])('with vowels required, %s answered %s is %s', (key, answer, verdict) => {
  expect(matchesText(key, answer, VOWELLED)).toBe(verdict);
});

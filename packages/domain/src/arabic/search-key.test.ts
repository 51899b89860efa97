import { searchKey } from './search-key';

const AYA = 'يَـٰٓأَيُّهَا ٱلَّذِينَ ءَامَنُوا۟ ٱسْتَعِينُوا۟ بِٱلصَّبْرِ وَٱلصَّلَوٰةِ ۚ إِنَّ ٱللَّهَ مَعَ ٱلصَّـٰبِرِينَ';

test.each([
  'يا أيها الذين آمنوا',
  'ياايها الذين امنو',
  'بالصبر و الصلاه ان',
  'اللہ مع الصابرین',
  'مع الصاب',
])('typing %s finds the aya', (words) => {
  expect(searchKey(AYA)).toContain(searchKey(words));
});

test('other words do not find it', () => {
  expect(searchKey(AYA)).not.toContain(searchKey('مع المتقين'));
});

import { DAMMA, FATHA, KASRA, SEATLESS_HAMZA, SHADDA, SUKUN } from '../signs';
import { anyOf, NOUN_START, START, type SpellingRule } from './rule';

/** The mushaf's rounded zero, which has become a sukun in common form. */
const SILENT_ALEF = `ا${SUKUN}`;

const VERBS_IN_WAW = `${anyOf('أ ن ي ت')}${anyOf('تْلُو دْعُو رْجُو عْفُو بْلُو شْكُو رْبُو مْحُو')}`;
const PLURAL_NOUNS = anyOf('أولو بَنُو ملاقو باسطو مهلكو ناكسو تاركو ذائقو صالو كاشفو مرسلو');

/** Vowelled as in the mushaf: لَعَنَتْ is a verb, and شَجَرَتٌ is a misspelling. */
const NOUNS_WITH_OPEN_TA = anyOf(`
  رَحْمَتَ رَحْمَتُ رَحْمَتِ نِعْمَتَ نِعْمَتِ سُنَّتَ سُنَّتُ سُنَّتِ امْرَأَتَ امْرَأَتُ لَعْنَتَ كَلِمَتُ شَجَرَتَ
  قُرَّتُ جَنَّتُ بَقِيَّتُ فِطْرَتَ مَعْصِيَتِ ابْنَتَ غَيَابَتِ بَيِّنَتٍ جِمَالَتٌ مَرْضَاتَ مَرْضَاتِ
`);

/** Letters that the mushaf adds, leaves out or writes in another shape. */
export const SILENT_LETTERS: SpellingRule[] = [
  {
    name: 'Only a plural verb keeps the silent alef after its waw',
    example: ['يَتْلُوا۟', 'يتلو'],
    find: `${SILENT_ALEF}$(?<=${START}(?:${VERBS_IN_WAW}|${PLURAL_NOUNS})..)`,
    write: '',
    keepsBoth: true,
  },
  {
    name: 'A silent alef inside a word is dropped',
    example: ['لِشَا۟ىْءٍ', 'لشيء'],
    find: `${SILENT_ALEF}(?:(?=ي${SUKUN}.)|(?<=(?:${KASRA}|أ${FATHA})..))`,
    write: '',
    keepsBoth: true,
  },
  {
    name: 'So is one at the end of a few nouns',
    example: ['ثَمُودَا۟', 'ثمود'],
    find: `${SILENT_ALEF}$(?<=${anyOf('امرؤ ثمود سلاسل قوارير')}..)`,
    write: '',
    keepsBoth: true,
  },
  {
    name: 'A plural verb gets the alef that the mushaf leaves out',
    example: ['جَآءُو', 'جاءوا'],
    find: `(?:ء${DAMMA}و|${anyOf('عَتَوْ سَعَوْ')})$`,
    write: '$&ا',
  },
  {
    name: 'The command اسأل keeps its alef after و and ف',
    example: ['فَسْـَٔلْ', 'فاسأل'],
    find: `^[وف]${FATHA}(?=س${SUKUN}${SEATLESS_HAMZA})`,
    write: '$&ا',
  },
  {
    name: 'One lam is written for two',
    example: ['ٱلَّيْلِ', 'الليل'],
    find: `ال(?=${FATHA}${SHADDA}${anyOf(`يل اتي ائي ا${SEATLESS_HAMZA}ي ذان`)}$)`,
    write: 'الل',
    keepsBoth: true,
  },
  {
    name: 'The dual اللذين needs both lams, since الذين is the plural',
    example: ['ٱلَّذَيْنِ', 'اللذين'],
    find: `ال(?=${FATHA}${SHADDA}${anyOf('ذَين')}$)`,
    write: 'الل',
  },
  {
    name: 'One final ya is written for two',
    example: ['يُحْىِ', 'يحيي'],
    find: `${DAMMA}ح${SUKUN}ي${KASRA}$`,
    write: '$&ي',
    keepsBoth: true,
  },
  {
    name: 'A final alef is written for an alef maqsura',
    example: ['ٱلْأَقْصَا', 'الأقصى'],
    find: `ا$(?<=${NOUN_START}${anyOf(`أَقْصَ طَغَ لَدَ تَتْرَ تَرَاءَ رَءَ نَ${SEATLESS_HAMZA}${FATHA}`)}.)`,
    write: 'ى',
    keepsBoth: true,
  },
  {
    name: 'An alef maqsura is written for a final alef',
    example: ['ٱلزِّنَىٰٓ', 'الزنا'],
    find: `ى$(?<=(?:${START}| )${anyOf('الزن ويلت حسرت أَسَفَ')}.)`,
    write: 'ا',
    keepsBoth: true,
  },
  {
    name: 'An open ta is written for a ta marbuta',
    example: ['رَحْمَتَ', 'رحمة'],
    find: `ت(?=.$(?<=${START}${NOUNS_WITH_OPEN_TA}))`,
    write: 'ة',
    keepsBoth: true,
  },
];

import {
  DAGGER_ALEF,
  FATHA,
  SHADDA,
  SMALL_NUN,
  SMALL_WAW,
  SMALL_YA,
  SUKUN,
  URDU_YA,
} from '../signs';
import { anyOf, MARKS, type SpellingRule } from './rule';

/** The letters around the alef that هذا, هؤلاء, هكذا, ذلك, لكن, أولئك, إله, الله and الرحمن never write. */
const UNWRITTEN_ALEF = 'هٰذ هٰؤل هٰكذ ذٰلك لٰكن ولٰئك لٰه رحمٰن'
  .split(' ')
  .map((letters) => letters.split(DAGGER_ALEF).map(anyOf))
  .map(([before = '', after = '']) => `(?<=${before}.)${after}`)
  .join('|');

const WAW_FOR_ALEF = `و${DAGGER_ALEF}(?:(?<=${FATHA}${SHADDA}?..)|(?=[ةا]))|${DAGGER_ALEF}و(?=ة)`;

/** Long vowels that the mushaf writes small, or on another letter. */
export const LONG_VOWELS: SpellingRule[] = [
  {
    name: 'A small waw or ya after the pronoun ه is not written',
    example: ['بِهِۦ', 'به'],
    find: `(ه${MARKS})[${SMALL_WAW}${SMALL_YA}]$`,
    write: '$1',
  },
  {
    name: 'Any other small waw is a waw',
    example: ['يَلْوُۥنَ', 'يلوون'],
    find: SMALL_WAW,
    write: 'و',
  },
  {
    name: 'Any other small ya is a ya',
    example: ['إِبْرَٰهِـۧمَ', 'إبراهيم'],
    find: SMALL_YA,
    write: 'ي',
  },
  { name: 'A small nun is a nun', example: ['نُـۨجِى', 'ننجي'], find: SMALL_NUN, write: 'ن' },
  {
    name: 'A waw that only carries a dagger alef is an alef',
    example: ['ٱلصَّلَوٰةَ', 'الصلاة'],
    find: `(?:${WAW_FOR_ALEF})(?:ا${SUKUN}?)?`,
    write: 'ا',
    keepsBoth: true,
  },
  {
    name: 'That waw may also be copied from the mushaf',
    example: ['ٱلصَّلَوٰةَ', 'الصلوة'],
    find: WAW_FOR_ALEF,
    write: 'و',
  },
  {
    name: 'A final ya under a dagger alef is an alef maqsura',
    example: ['عَلَىٰ', 'على'],
    find: `[ىي${URDU_YA}]${DAGGER_ALEF}$|${DAGGER_ALEF}[ى${URDU_YA}]$`,
    write: 'ى',
  },
  {
    name: 'Inside a word, a ya or alef that only carries a dagger alef is an alef',
    example: ['ٱلتَّوْرَىٰةَ', 'التوراة'],
    find: `[ىاآ]${DAGGER_ALEF}|${DAGGER_ALEF}[اآ]`,
    write: 'ا',
  },
  {
    name: 'Any other dagger alef is an alef, except in the few words that never write it',
    example: ['مَـٰلِكِ', 'مالك'],
    find: `${DAGGER_ALEF}(?!${UNWRITTEN_ALEF})`,
    write: 'ا',
  },
];

import { DAMMA, FATHA, FATHATAN, KASRA, SEATLESS_HAMZA, SHADDA, SUKUN } from '../signs';
import { anyOf, MARKS, NOUN_START, START, type SpellingRule } from './rule';

/** Only where the mushaf does it, so that a student's سُءَال is still a slip. */
const SEATLESS_ON_THE_LINE = [
  `(?<=(?:ر${MARKS}|${SHADDA}).)(?=[${FATHA}${SUKUN}][اىي])`,
  `(?<=(?:ا|ز${KASRA}).)(?=${KASRA}[ىي])`,
  `(?<=ز${KASRA}.)(?=${DAMMA}و)`,
  `(?<=^أ${FATHA}.)`,
];

/** Everyday spelling seats a hamza by the vowels around it. The mushaf often doesn't. */
export const HAMZA_SEATS: SpellingRule[] = [
  {
    name: 'A final hamza after an alef sits on the line, not on a waw',
    example: ['ٱلْعُلَمَـٰٓؤُا۟', 'العلماء'],
    find: `اؤ(${MARKS})ا${SUKUN}$`,
    write: 'اء$1',
    keepsBoth: true,
  },
  {
    name: 'Nor does it sit on a ya',
    example: ['تِلْقَآئِ', 'تلقاء'],
    find: `ائ(?=${KASRA}$)(?<=${anyOf('لق إيت ءان ور')}..)`,
    write: 'اء',
    keepsBoth: true,
  },
  {
    name: 'A final hamza after a fatha sits on an alef',
    example: ['يَبْدَؤُا۟', 'يبدأ'],
    find: `(${FATHA}${SHADDA}?)ؤ(${MARKS})ا${SUKUN}$`,
    write: '$1أ$2',
    keepsBoth: true,
  },
  {
    name: 'The hamza of a question sits on an alef',
    example: ['ءَأَنتُمْ', 'أأنتم'],
    find: `^ء(?=${FATHA}أ)`,
    write: 'أ',
    keepsBoth: true,
  },
  {
    name: 'After it, a word may keep its own إ',
    example: ['أَءِذَا', 'أإذا'],
    find: `^(أ${FATHA})[ءئ](?=${KASRA}[^م])`,
    write: '$1إ',
    keepsBoth: true,
  },
  {
    name: 'After it, a word may keep its own أ',
    example: ['أَءُنزِلَ', 'أأنزل'],
    find: `^(أ${FATHA})[ءؤ](?=${DAMMA}[^م])`,
    write: '$1أ',
    keepsBoth: true,
  },
  {
    name: 'Hamza and alef at the start of a word are a madda',
    example: ['ءَامَنُوا۟', 'آمنوا'],
    find: `ء(?<=${NOUN_START}.)${FATHA}?[اآ](?=.)`,
    write: 'آ',
    keepsBoth: true,
  },
  {
    name: 'So they are between a waw with sukun and the ending ات',
    example: ['سَوْءَٰتِكُمْ', 'سوآتكم'],
    find: `(${FATHA}و${SUKUN})ء${FATHA}ا(?=ت)`,
    write: '$1آ',
    keepsBoth: true,
  },
  {
    name: 'After a letter that joins nothing, the mushaf puts its seatless hamza on the line',
    example: ['ٱلرُّءْيَا', 'الرؤيا'],
    find: `ء(?:${SEATLESS_ON_THE_LINE.join('|')})`,
    write: SEATLESS_HAMZA,
    keepsBoth: true,
  },
  {
    name: 'A seatless hamza and an alef are a madda, but not after a ya, kasra or damma of their own word',
    example: ['وَبِٱلْـَٔاخِرَةِ', 'وبالآخرة'],
    find: `${SEATLESS_HAMZA}(?:(?<=${START}.)|(?<![${DAMMA}${KASRA}]${SHADDA}?.|ي.))${FATHA}?ا`,
    write: 'آ',
  },
  {
    name: 'In the verb يئس, a seatless hamza with a fatha may sit on an alef',
    example: ['ٱسْتَيْـَٔسَ', 'استيأس'],
    find: `(ي${SUKUN})${SEATLESS_HAMZA}(?=${FATHA}س)`,
    write: '$1أ',
    keepsBoth: true,
  },
  {
    name: 'It sits on a ya beside a kasra, after a ya, and between a sukun and a tanwin',
    example: ['شَيْـًٔا', 'شيئا'],
    find: `${SEATLESS_HAMZA}(?:(?=${KASRA})|(?<=(?:${KASRA}${SHADDA}?|ي${SUKUN}?).)|(?<=${SUKUN}.)(?=${FATHATAN}))`,
    write: 'ئ',
  },
  {
    name: 'It sits on a waw beside a damma',
    example: ['تُـْٔوِيهِ', 'تؤويه'],
    find: `${SEATLESS_HAMZA}(?:(?=${DAMMA})|(?<=${DAMMA}${SHADDA}?.))`,
    write: 'ؤ',
  },
  {
    name: 'Anywhere else, it sits on an alef',
    example: ['يَسْـَٔلُونَ', 'يسألون'],
    find: `${SEATLESS_HAMZA}(?:(${FATHATAN})ا)?`,
    write: 'أ$1',
  },
];

import { FATHA, SEATLESS_HAMZA, SHADDA, SUKUN } from '../signs';
import { anyOf, MARKS, START, type SpellingRule } from './rule';

/** Signs that guide a reciter and are no part of a word's spelling. */
export const RECITATION_SIGNS: SpellingRule[] = [
  {
    name: 'A shadda on the first letter comes from the word before',
    example: ['لِّلْمُتَّقِينَ', 'لِلْمُتَّقِينَ'],
    find: `^(.${MARKS})${SHADDA}(?=.)`,
    write: '$1',
  },
  {
    name: 'A shadda that only shows two letters merging is optional',
    example: ['أَرَدتُّمْ', 'أَرَدْتُمْ'],
    find: `((?:[دط]ت|[قك]ك|هه|${FATHA}يي)${MARKS})${SHADDA}`,
    write: '$1',
    keepsBoth: true,
  },
  {
    name: 'A madd sign before a hamza, a shadda, a sukun or the next word is no madda',
    example: ['ٱلسَّمَآءِ', 'السماء'],
    find: `(${FATHA}${SHADDA}?)آ(?=[ءأإؤئ${SEATLESS_HAMZA}]|.${MARKS}${SHADDA}|ل${SUKUN}.|$)`,
    write: '$1ا',
    keepsBoth: true,
  },
  { name: 'Alef wasla is an alef', example: ['ٱلْحَمْدُ', 'الحمد'], find: 'ٱ', write: 'ا' },
  {
    name: 'The alef of the article needs no fatha',
    example: ['اَلْحَمْدُ', 'الْحَمْدُ'],
    find: `^ا${FATHA}(?=ل${SUKUN}?[ء-ي])`,
    write: 'ا',
  },
  {
    name: 'Fonts draw the shadda of الله themselves, so it counts as typed',
    example: ['اللَّهُ', 'اللهُ'],
    find: `(${START}${anyOf('ال ل')}ل)${SHADDA}?(?=ه${MARKS}${anyOf('م')}?$)`,
    write: `$1${FATHA}${SHADDA}`,
    keepsBoth: true,
  },
];

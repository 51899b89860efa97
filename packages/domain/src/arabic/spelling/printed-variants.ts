import { DAMMA, KASRA, KASRATAN, SHADDA } from '../signs';
import { anyOf, MARKS, NOUN_START, type SpellingRule } from './rule';

/** Everyday words that books spell in two ways. Key and answer are both read, so one direction is enough. */
export const PRINTED_VARIANTS: SpellingRule[] = [
  {
    name: 'Before a long waw, a hamza sits on a waw or on a ya',
    example: ['مسئول', 'مسؤول'],
    find: `ئ(?<!${KASRA}[${SHADDA}ي]?.|[اآدذرزو]${MARKS}.)(?=${DAMMA}?و)`,
    write: 'ؤ',
    keepsBoth: true,
  },
  {
    name: 'After a letter that joins nothing, it sits on a waw or on the line',
    example: ['رءوف', 'رؤوف'],
    find: `ء(?<=[ادذرزو]${MARKS}.)(?=${DAMMA}?و)`,
    write: 'ؤ',
    keepsBoth: true,
  },
  {
    name: 'A verb that ends in أ may keep it in the plural',
    example: ['يقرأون', 'يقرؤون'],
    find: `أ(?=${DAMMA}?و)(?<=${anyOf('قر بد مل لج نش در بر هد توض')}.)`,
    write: 'ؤ',
    keepsBoth: true,
  },
  {
    name: 'A final hamza with a kasra goes under its alef or over it',
    example: ['ٱلْمَلَإِ', 'الملأ'],
    find: `إ(?<=...)(?=[${KASRA}${KASRATAN}]$)`,
    write: 'أ',
    keepsBoth: true,
  },
  {
    name: 'So does that of a noun which may have a kasra',
    example: ['بالخطأ', 'بالخطإ'],
    find: `أ(?=[${KASRA}${KASRATAN}]?$)(?<=${NOUN_START}${anyOf('مل نب خط سب حم ملج مبد مبتد')}.)`,
    write: 'إ',
    keepsBoth: true,
  },
  {
    name: 'A hundred is spelt with or without its silent alef',
    example: ['مائة', 'مئة'],
    find: `(م${KASRA}?)ا(?=${anyOf('ئة ئتان ئتين ئتا ئتي')}$)`,
    write: '$1',
    keepsBoth: true,
  },
  {
    name: 'السماوات and إسحاق are also printed without their alef',
    example: ['السموات', 'السماوات'],
    find: `${anyOf('سم')}(?=${anyOf('وات')}$)|${anyOf('إسح')}(?=ق)`,
    write: '$&ا',
    keepsBoth: true,
  },
  {
    name: 'Two waws in a row may be printed as one',
    example: ['داود', 'داوود'],
    find: `${anyOf('داو')}(?=د${MARKS}$)|${anyOf('طاو')}(?=س)`,
    write: '$&و',
    keepsBoth: true,
  },
];

import { DAGGER_ALEF, FATHA } from '../signs';
import { anyOf, MARKS, type SpellingRule } from './rule';

const AND = `^${anyOf('و ف')}?`;

/** One written word that may be typed as two or three. */
export const JOINED_WORDS: SpellingRule[] = [
  {
    name: 'The يا of calling is a word of its own',
    example: ['يَـٰقَوْمِ', 'يا قوم'],
    find: `(${AND}ي${FATHA}?)${DAGGER_ALEF}(?=.)`,
    write: '$1ا ',
    keepsBoth: true,
  },
  {
    name: 'So is the ها before أنتم and هنا',
    example: ['هَـٰٓأَنتُمْ', 'ها أنتم'],
    find: `(${AND}ه${FATHA}?)[ا${DAGGER_ALEF}](?=${anyOf('أنتم هنا')}$)`,
    write: '$1ا ',
    keepsBoth: true,
  },
  {
    name: 'يا أيها is also printed as one word',
    example: ['يأيها', 'يا أيها'],
    find: `^(ي${FATHA}?)ا?(?=${anyOf('أيها أيتها')}$)`,
    write: '$1ا ',
    keepsBoth: true,
  },
  {
    name: 'ما is printed joined or apart after a few words',
    example: ['بعدما', 'بعد ما'],
    find: `(${AND}${anyOf('بعد أين حيث بئس لبئس لَوْ')})(?=${anyOf('ما')}$)`,
    write: '$1 ',
    keepsBoth: true,
  },
  {
    name: 'Some mushafs join ما to the next word',
    example: ['وَمَالِيَ', 'وما لي'],
    find: `(${AND}مَا)(?=${anyOf('لِيَ لِىَ مِنَّا')}$)`,
    write: '$1 ',
    keepsBoth: true,
  },
  {
    name: 'A name made with عبد is printed joined or apart',
    example: ['عبدالله', 'عبد الله'],
    find: `(${AND}${anyOf('ب ل')}?${anyOf('عبد')})(?=ا${MARKS}ل.)`,
    write: '$1 ',
    keepsBoth: true,
  },
];

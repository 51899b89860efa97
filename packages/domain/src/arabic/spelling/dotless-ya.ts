import { KASRA, SEATLESS_HAMZA, SHADDA, URDU_YA } from '../signs';
import { anyOf, MARK, MARKS, NOUN_START, type SpellingRule } from './rule';

/** Each makes one word with ي and another with ى: إليّ is "to me", and إلى is "to". */
const TWIN_STEMS = `
  إل عل لد أن أب هد نر تهو قض ابتل أول يؤت أوف يغش يوص ألق يوح يقض ذكر رأ يحي يجز أغن يهد يفتر
  آو أوح يلق ول بغ تجز عم أمل قو تخف يخف يزك يصل تسق ير تر أر نس بن يتوف يوف يناد ءاو وف
`;

/** These can only end in ي, so a dotless ya in them, as Egypt prints it, misleads no one. */
const CERTAIN_WORDS = `${anyOf('فى لفى')}|${anyOf('و ف')}?${anyOf('هى لكى الذى التى للذى للتى بالذى بالتى')}`;

/** After a kasra or under a haraka, a ya is no alef maqsura. */
const SOUNDED = `(?:(?<=${KASRA}${SHADDA}?.)|(?=${MARK}))`;

export const DOTLESS_YA: SpellingRule[] = [
  {
    name: 'A sounded dotless ya inside a word is a ya',
    example: ['شَىْءٍ', 'شيء'],
    find: `ى(?:${SOUNDED}(?=${MARKS}[ء-ي${SEATLESS_HAMZA}])|(?=ء))`,
    write: 'ي',
  },
  {
    name: 'A sounded final ya needs its dots where it would be another word without them',
    example: ['إِلَىَّ', 'إلي'],
    find: `(?:ى(?<=${NOUN_START}${anyOf(TWIN_STEMS)}.)|${URDU_YA})${SOUNDED}`,
    write: 'ي',
  },
  {
    name: 'Any other sounded final ya is right with or without its dots',
    example: ['رَبِّى', 'ربي'],
    find: `ى(?<!^.|${NOUN_START}${anyOf(TWIN_STEMS)}.)${SOUNDED}`,
    write: 'ي',
    keepsBoth: true,
  },
  {
    name: 'So is the ya of a few common words, even with no harakat to tell',
    example: ['الذى', 'الذي'],
    find: `ى$(?<=^(?:${CERTAIN_WORDS}))`,
    write: 'ي',
    keepsBoth: true,
  },
];

export const LETTER_FORMS = ['isolated', 'initial', 'medial', 'final'] as const;
export type LetterForm = (typeof LETTER_FORMS)[number];

/** A letter in one of its forms. Lam-alef counts as one letter. */
export interface Glyph {
  letter: string;
  form: LetterForm;
}

const TATWEEL = 'ـ';

export const joinsPrevious = (letter: string): boolean => letter !== 'ء';
export const joinsNext = (letter: string): boolean => !/[ءاأإآٱدذرزوؤةڈڑژےۓۃ]$/.test(letter);

export function formBetween(hasPrevious: boolean, hasNext: boolean): LetterForm {
  if (hasPrevious) return hasNext ? 'medial' : 'final';
  return hasNext ? 'initial' : 'isolated';
}

const joinsOf = ({ letter, form }: Glyph): [previous: boolean, next: boolean] => [
  joinsPrevious(letter) && (form === 'medial' || form === 'final'),
  joinsNext(letter) && (form === 'medial' || form === 'initial'),
];

/** The form that a letter really takes: in the middle of a word, د has its final form. */
export const writtenForm = (glyph: Glyph): LetterForm => formBetween(...joinsOf(glyph));

export const formsOf = (letter: string): LetterForm[] =>
  LETTER_FORMS.filter((form) => writtenForm({ letter, form }) === form);

/** Text that any font draws in that form, with a stub of line on each side that joins. */
export function glyphText(glyph: Glyph): string {
  const [previous, next] = joinsOf(glyph);
  return glyph.letter && `${previous ? TATWEEL : ''}${glyph.letter}${next ? TATWEEL : ''}`;
}

import { writtenForm, type LetterForm } from '../letters';
import outlines from './letter-shapes.outlines.json' with { type: 'json' };

// Marking doesn't need these, so they stay out of the package's index, and out of a first load.

/** An SVG path of the letter, dots included. Empty for anything but the 28 letters. */
export function letterOutline(letter: string, form: LetterForm): string {
  const written = writtenForm({ letter, form });
  return outlines.find((one) => one.letter === letter && one.form === written)?.outline ?? '';
}

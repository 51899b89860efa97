import { writtenForm, type LetterForm } from '../letters';
import shapes from './letter-shapes.json' with { type: 'json' };
import type { LetterShape } from './stroke';

// Only authors need these, since an exercise carries its own. So they stay out of the package's index.

/** Empty for anything but the 28 letters, and an empty shape passes no trace. */
export function letterShape(letter: string, form: LetterForm): LetterShape {
  const written = writtenForm({ letter, form });
  const found = shapes.find((shape) => shape.letter === letter && shape.form === written);
  return { strokes: found?.strokes ?? [], dots: found?.dots ?? [] };
}

export const tracingQuestion = (letter: string, form: LetterForm) => ({
  letter,
  form,
  shape: letterShape(letter, form),
  model: [],
});

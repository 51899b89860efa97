import { writtenForm, type LetterForm } from '../letters';
import shapes from './letter-shapes.json' with { type: 'json' };
import type { Stroke } from './stroke';

export interface LetterShape {
  /** Centre lines. Their order and direction are not those of a pen. */
  strokes: Stroke[];
  /** The centre of each dot, as `[x, y]`. */
  dots: number[][];
}

/** Empty for anything but the 28 letters, and an empty shape passes no trace. */
export function letterShape(letter: string, form: LetterForm): LetterShape {
  const written = writtenForm({ letter, form });
  const found = shapes.find((shape) => shape.letter === letter && shape.form === written);
  return found ?? { strokes: [], dots: [] };
}

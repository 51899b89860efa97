import { hasArabic, textDirection, type Direction } from '@icc/domain';

/** Stops a name from reordering the sentence around it, wherever two directions could meet. */
export function isolate(name: string, sentence: Direction): string {
  const couldReorder = textDirection(name) !== null && (sentence === 'rtl' || hasArabic(name));
  return couldReorder ? `\u2068${name}\u2069` : name;
}

/** A sentence that opens with an isolated name keeps its own direction. */
export const sentenceDirection = (text: string): Direction | null =>
  textDirection(text.replace(/\u2068[^\u2069]*\u2069/g, ''));

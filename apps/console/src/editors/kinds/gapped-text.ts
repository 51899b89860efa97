import { acceptedIn, newItemId, splitWords, withoutSigns } from '@icc/domain';
import type { ContentOf } from '../editor';

type Blanks = ContentOf<'fillBlanks'>;

export interface Stretch {
  start: number;
  end: number;
}

interface Gap extends Stretch {
  id: string;
}

/** The sentence as the teacher sees it: whole, with each gap's first answer in its place. */
export function sentenceOf({ question, key }: Blanks): { text: string; gaps: Gap[] } {
  let text = '';
  const gaps: Gap[] = [];
  for (const { id, text: shown } of question.pieces) {
    const start = text.length;
    text += shown ?? acceptedIn(key, id)[0] ?? '';
    if (shown === null) gaps.push({ id, start, end: text.length });
  }
  return { text, gaps };
}

const inOrder = (a: Stretch, b: Stretch) => a.start - b.start;
const overlap = (a: Stretch, b: Stretch) => a.start < b.end && b.start < a.end;

function trimmed<T extends Stretch>(text: string, stretch: T): T {
  const inside = text.slice(stretch.start, stretch.end);
  const start = stretch.start + inside.length - inside.trimStart().length;
  return { ...stretch, start, end: start + inside.trim().length };
}

function cut({ key }: Blanks, text: string, wanted: Gap[]): Blanks {
  const gaps = wanted
    .map((gap) => trimmed(text, gap))
    .filter(({ start, end }) => start < end)
    .sort(inOrder);
  const between = (start = 0, end?: number) => ({ id: newItemId(), text: text.slice(start, end) });
  const pieces = [
    ...gaps.flatMap(({ id, start }, index) => [
      between(gaps[index - 1]?.end, start),
      { id, text: null },
    ]),
    between(gaps.at(-1)?.end),
  ].filter((piece) => piece.text !== '');
  const fields = gaps.map(({ id, start, end }) => ({
    id,
    accepted: [text.slice(start, end), ...acceptedIn(key, id).slice(1)],
  }));
  return { question: { pieces }, key: { ...key, fields } };
}

/** Hides a stretch, in place of any gaps that it touches. */
export function withGap(content: Blanks, { start, end }: Stretch): Blanks {
  const { text, gaps } = sentenceOf(content);
  const gap = { id: newItemId(), start, end };
  return cut(content, text, [...gaps.filter((other) => !overlap(other, gap)), gap]);
}

export function withoutGap(content: Blanks, id: string): Blanks {
  const { text, gaps } = sentenceOf(content);
  return cut(
    content,
    text,
    gaps.filter((gap) => gap.id !== id),
  );
}

/** The stretch of the old text that an edit replaced. */
function changeBetween(before: string, after: string): Stretch {
  const shorter = Math.min(before.length, after.length);
  let [start, kept] = [0, 0];
  while (start < shorter && before[start] === after[start]) start++;
  while (start + kept < shorter && before.at(-1 - kept) === after.at(-1 - kept)) kept++;
  return { start, end: before.length - kept };
}

/** Gaps follow their words. Letters and harakat typed against a gap's word become part of it. */
export function retyped(content: Blanks, typed: string): Blanks {
  const { text, gaps } = sentenceOf(content);
  const change = changeBetween(text, typed);
  const growth = typed.length - text.length;
  const joinsWord = /^[\p{L}\p{M}\p{N}]+$/u.test(typed.slice(change.start, change.end + growth));
  const edited = gaps.find(
    (gap) =>
      gap.start <= change.start && change.end <= gap.end && (joinsWord || overlap(gap, change)),
  );
  const moved = gaps.flatMap((gap) => {
    if (gap === edited) return { ...gap, end: gap.end + growth };
    if (gap.end <= change.start) return gap;
    return gap.start < change.end
      ? []
      : { ...gap, start: gap.start + growth, end: gap.end + growth };
  });
  return cut(content, typed, moved);
}

/** What can be clicked: each gap, and each word around them without its punctuation. */
export function stretchesOf(content: Blanks): (Stretch & { id?: string })[] {
  const { text, gaps } = sentenceOf(content);
  const words = [0, ...gaps.map(({ end }) => end)].flatMap((from, index) => {
    let end = from;
    return splitWords(text.slice(from, gaps[index]?.start))
      .map(withoutSigns)
      .flatMap((word) => {
        const start = text.indexOf(word, end);
        if (!word || start === -1) return [];
        end = start + word.length;
        return { start, end };
      });
  });
  return [...gaps, ...words].sort(inOrder);
}

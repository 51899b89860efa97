import { bindSigns, type QuestionOf } from '@icc/domain';

export type Fragment = string | { gapId: string; number: number };

/** Lines of words. A gap stays in one word with whatever touches it, such as a full stop. */
export function sentenceLines({ pieces }: QuestionOf<'fillBlanks'>): Fragment[][][] {
  const lines: Fragment[][][] = [[[]]];
  const append = (fragment: Fragment) => lines.at(-1)?.at(-1)?.push(fragment);
  let gaps = 0;

  for (const { id, text } of pieces) {
    if (text === null) append({ gapId: id, number: ++gaps });
    for (const token of bindSigns(text ?? '').match(/[ \t\r\n]+|[^ \t\r\n]+/g) ?? []) {
      if (token.includes('\n')) lines.push([[]]);
      else if (token.trim() === '') lines.at(-1)?.push([]);
      else append(token);
    }
  }
  return lines
    .map((words) => words.filter((word) => word.length > 0))
    .filter((words) => words.length > 0);
}

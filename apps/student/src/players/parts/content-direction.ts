import { textDirection, type Direction } from '@icc/domain';
import { useDirection } from '../../ui';

/** Content runs its own way. Only where it has no letters does it follow the layout. */
export function useContentDirection(texts: readonly string[]): Direction {
  const layout = useDirection();
  return textDirection(texts.join(' ')) ?? layout;
}

/**
 * Gathers the words that run against a line, such as an Arabic phrase in a French sentence, so
 * that they can keep their own order. Every other word is a run by itself.
 */
export function directionRuns<Word extends { text: string }>(
  words: readonly Word[],
  line: Direction,
): Word[][] {
  const runs: Word[][] = [];
  let openRun: number | null = null;
  for (const word of words) {
    const direction = textDirection(word.text);
    runs.push([word]);
    if (direction === line) openRun = null;
    else if (direction) {
      openRun ??= runs.length - 1;
      runs.push(runs.splice(openRun).flat());
    }
  }
  return runs;
}

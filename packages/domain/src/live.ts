import { splitWords } from './arabic';
import type { Block } from './content/blocks';

/** A teacher sends `camera`, which carries their microphone too, and `screen`. A student, `voice`. */
export const FEED_SOURCES = ['camera', 'screen', 'voice'] as const;
export type FeedSource = (typeof FEED_SOURCES)[number];

/** Sound, picture or both, on their way from one person. Sent afresh, it has a new id. */
export interface Feed {
  id: string;
  source: FeedSource;
  hasVideo: boolean;
}

export const ATTENDANCE_MARKS = ['present', 'late', 'absent', 'excused'] as const;
export type AttendanceMark = (typeof ATTENDANCE_MARKS)[number];

/** A place in `pointableLines`. */
export interface Pointer {
  line: number;
  word: number;
}

/**
 * What a teacher can point at: the words of each aya or line, or the cells of each row. Text that
 * each student reads in their own language has no word that all of them share.
 */
export function pointableLines(block: Block): string[][] {
  switch (block.kind) {
    case 'quran':
      return block.passage?.ayat.map(({ text }) => splitWords(text)) ?? [];
    case 'arabicText':
      return block.text
        .split('\n')
        .map((line) => splitWords(line))
        .filter((words) => words.length > 0);
    case 'soundGrid':
      return Array.from({ length: Math.ceil(block.cells.length / block.columns) }, (_, row) =>
        block.cells.slice(row * block.columns, (row + 1) * block.columns).map(({ text }) => text),
      );
    default:
      return [];
  }
}

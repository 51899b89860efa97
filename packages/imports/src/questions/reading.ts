import type { Content } from '../contents';
import type { Note, Reason } from '../report';

export interface Line {
  line: number;
  text: string;
}

export interface Question {
  prompt: string;
  content: Content;
}

/** What one stretch of a file turned out to be. */
export type Reading = Line & { result: Question | Reason; notes?: Note[] };

import type { Outputs } from '@icc/api';

export type Table = Outputs['progress']['progressTable'];
export type Student = Table['students'][number];

/** A lesson, titled in the teacher's language. */
export interface Column {
  id: string;
  title: string;
  hasTest: boolean;
}

export type OpenWork = (studentId: string, lessonId: string) => void;

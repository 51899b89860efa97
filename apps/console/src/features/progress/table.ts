import type { Outputs, StudentRecord } from '@icc/api';
import { localise } from '@icc/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../platform';

export type Table = Outputs['progress']['progressTable'];
export type Student = Table['students'][number];
export type ClassRecord = Outputs['progress']['classRecord'];

export interface TermProps {
  record: ClassRecord;
  student: StudentRecord;
}

/** A lesson, titled in the teacher's language. */
export interface Column {
  id: string;
  title: string;
  hasTest: boolean;
}

export type OpenWork = (studentId: string, lessonId: string) => void;

export function useColumns({ class: { course }, lessons }: Omit<Table, 'students'>): Column[] {
  const { t } = useTranslation();
  const reader = useReader(course.language);
  return useMemo(
    () =>
      lessons.map((lesson) => ({
        ...lesson,
        title: localise(lesson.title, reader) || t('untitledLesson'),
      })),
    [lessons, reader, t],
  );
}

import { useState } from 'react';
import { useTeacher } from '../../../platform';
import { keptFilesOf } from './kept-files';

export function useKeptFiles() {
  // A recording's take may arrive after the teacher has gone to another page.
  const [page] = useState(window.location.pathname);
  return {
    keptFiles: keptFilesOf(useTeacher().id),
    placeOf: (field: string) => `${page} ${field}`,
  };
}

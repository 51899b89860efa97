import { createContext, use, useState } from 'react';
import { useTeacher } from '../../../platform';
import { keptFilesOf } from './kept-files';

/** Names a part of the page whose fields have the same labels as those of other parts. */
export const FieldScope = createContext('');

export function useKeptFiles() {
  // A recording's take may arrive after the teacher has gone to another page.
  const [page] = useState(window.location.pathname);
  const scope = use(FieldScope);
  return {
    keptFiles: keptFilesOf(useTeacher().id),
    placeOf: (field: string) => `${page} ${scope} ${field}`,
  };
}

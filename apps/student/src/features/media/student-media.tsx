import { usePathname } from 'expo-router';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useStudent } from '../../offline';
import { requiredContext } from '../../required-context';
import { MediaProvider, stopMedia } from '../../ui/media';
import { createLibrary, type Library } from './library';

const [LibraryContext, useLibrary] = requiredContext<Library>('A media library');
export { useLibrary };

export function StudentMedia({ children }: { children: ReactNode }) {
  const student = useStudent();
  const library = useMemo(() => createLibrary(student), [student]);

  // A screen stays mounted under the next one, and would go on playing there.
  const pathname = usePathname();
  useEffect(() => () => void stopMedia(), [pathname, student]);

  return (
    <LibraryContext value={library}>
      <MediaProvider value={library}>{children}</MediaProvider>
    </LibraryContext>
  );
}

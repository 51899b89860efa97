import type { JoinedClass } from '@icc/api';
import type { ReactNode } from 'react';
import { CourseLanguage, ThemeProvider } from '../../ui';

/** Gives everything inside it a class's colours and fonts, and its course's language. */
export function ClassLook({ of, children }: { of: JoinedClass | undefined; children: ReactNode }) {
  return (
    <ThemeProvider brand={of?.institute.brand}>
      <CourseLanguage value={of?.course.language ?? 'en'}>{children}</CourseLanguage>
    </ThemeProvider>
  );
}

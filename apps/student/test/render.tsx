import type { Language } from '@icc/domain';
import type { Brand } from '@icc/theme';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { showLanguage } from '../src/i18n';
import { CourseLanguage, InterfaceRoot, ThemeProvider } from '../src/ui';

interface Options {
  language?: Language;
  courseLanguage?: Language;
  brand?: Brand;
}

/** Draws a component inside the theme, language and direction that the app would give it. */
export async function renderUi(ui: ReactElement, options: Options = {}) {
  const { language = 'en', courseLanguage = 'en', brand } = options;
  await act(() => showLanguage(language));
  return render(ui, {
    wrapper: ({ children }) => (
      <InterfaceRoot>
        <ThemeProvider brand={brand}>
          <CourseLanguage value={courseLanguage}>{children}</CourseLanguage>
        </ThemeProvider>
      </InterfaceRoot>
    ),
  });
}

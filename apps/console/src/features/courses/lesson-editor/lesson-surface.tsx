import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading } from './heading';
import { ContentSection } from './sections/content-section';
import { ExerciseSection } from './sections/exercise-section';
import { TestSettings } from './sections/test-settings';

/** Everything that a teacher writes in a lesson. */
export const LessonSurface = memo(function LessonSurface() {
  const { t } = useTranslation('lesson');
  return (
    <>
      <Heading label={t('title')} />
      <ContentSection />
      <ExerciseSection name="practice" />
      <ExerciseSection name="test" settings={<TestSettings />} />
    </>
  );
});

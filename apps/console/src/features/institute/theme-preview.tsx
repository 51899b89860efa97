import type { LessonProgress, PreviewScene } from '@icc/api';
import type { Scheme } from '@icc/theme';
import { SegmentedControl, Stack, useComputedColorScheme } from '@mantine/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { useInstitute } from '../../platform';
import { StudentPreview } from '../../ui';
import type { Settings } from './use-settings';

/** A lesson in each status, so that every use of the two colours is on show. */
const STANDINGS = [
  { id: 'letters', status: 'completed', percent: 100, score: { percent: 95, isFinal: true } },
  { id: 'shortVowels', status: 'completed', percent: 100, score: { percent: 80, isFinal: true } },
  { id: 'longVowels', status: 'inProgress', percent: 60, score: null },
  { id: 'firstWords', status: 'notStarted', percent: 0, score: null },
] as const;

export function ThemePreview({ settings: { name, brand, logo } }: { settings: Settings }) {
  const { t } = useTranslation(['institute', 'accounts']);
  const { id } = useInstitute();
  const language = useLanguage();
  const ownScheme = useComputedColorScheme();
  const [scheme = ownScheme, setScheme] = useState<Scheme>();

  const institute = useMemo(() => ({ id, name, brand, logo }), [id, name, brand, logo]);
  const scene = useMemo((): PreviewScene => {
    const lessons = STANDINGS.map((standing): LessonProgress => ({
      ...standing,
      title: { [language]: t(`specimen.${standing.id}`) },
      completedBlocks: standing.percent / 20,
      totalBlocks: 5,
      hasTest: true,
    }));
    return { type: 'course', title: t('specimen.course'), className: t('specimen.class'), lessons };
  }, [t, language]);

  return (
    <Stack gap="sm" align="center">
      <StudentPreview
        frame="phone"
        scene={scene}
        institute={institute}
        scheme={scheme}
        courseLanguage={language}
      />
      <SegmentedControl<Scheme>
        aria-label={t('theme.previewScheme')}
        data={[
          { value: 'light', label: t('accounts:scheme.light') },
          { value: 'dark', label: t('accounts:scheme.dark') },
        ]}
        value={scheme}
        onChange={setScheme}
      />
    </Stack>
  );
}

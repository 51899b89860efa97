import type { Outputs } from '@icc/api';
import { Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MarkedAnswers } from './marked-answers';
import { SittingSummary, WorkLabel } from './sitting-summary';

export function AnswerTabs({
  work: { sittings, practice, course },
}: {
  work: Outputs['work']['studentWork'];
}) {
  const { t } = useTranslation('progress');
  const [chosen, choose] = useState<string | null>(null);
  const showsPractice = chosen === 'practice' && practice.length > 0;
  const counted = sittings.find(({ isSurplus }) => !isSurplus) ?? sittings[0];
  const sitting = showsPractice ? undefined : (sittings.find(({ id }) => id === chosen) ?? counted);
  const tabs = sittings.map(({ id }, index) => ({
    value: id,
    label:
      sittings.length > 1 ? t('work.sitting', { number: sittings.length - index }) : t('work.test'),
  }));
  if (practice.length > 0) tabs.push({ value: 'practice', label: t('work.practice') });

  return (
    <MarkedAnswers
      items={sitting?.items ?? practice}
      courseLanguage={course.language}
      tabs={tabs}
      tab={sitting?.id ?? 'practice'}
      onTab={choose}
    >
      {sitting ? (
        <SittingSummary sitting={sitting} />
      ) : (
        <Text size="sm" c="dimmed">
          {t('work.practiceHelp')}
        </Text>
      )}
      {sitting?.isSurplus && <WorkLabel name="surplus" />}
      {(sitting ? [sitting] : practice).some(({ afterClosing }) => afterClosing) && (
        <WorkLabel name="late" />
      )}
    </MarkedAnswers>
  );
}

import type { Outputs, PreviewScene } from '@icc/api';
import { Stack, Tabs, Text } from '@mantine/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentPreview } from '../../ui';
import { MarkButtons } from '../review/mark-buttons';
import { SittingSummary, WorkLabel } from './sitting-summary';

const COLUMN = { display: 'flex', flexDirection: 'column', flex: 1 } as const;

/** One panel serves every tab, so that the framed student app loads once. */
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
  const tab = sitting?.id ?? 'practice';
  const items = sitting?.items ?? practice;
  const scene = useMemo((): PreviewScene => ({ type: 'answers', items }), [items]);

  return (
    <Tabs value={tab} onChange={choose} style={COLUMN}>
      <Tabs.List px="xs">
        {sittings.map(({ id }, index) => (
          <Tabs.Tab key={id} value={id}>
            {sittings.length > 1
              ? t('work.sitting', { number: sittings.length - index })
              : t('work.test')}
          </Tabs.Tab>
        ))}
        {practice.length > 0 && <Tabs.Tab value="practice">{t('work.practice')}</Tabs.Tab>}
      </Tabs.List>
      <Tabs.Panel value={tab} style={COLUMN}>
        <Stack gap="xs" p="md" style={{ borderBottom: '1px solid var(--icc-line)' }}>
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
          <MarkButtons items={items} />
        </Stack>
        <StudentPreview frame="plain" scene={scene} courseLanguage={course.language} />
      </Tabs.Panel>
    </Tabs>
  );
}

import type { Course, PreviewScene } from '@icc/api';
import { Stack, Tabs } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueries } from '../../../platform';
import { Loaded, Notice, StudentPreview } from '../../../ui';
import { SittingSummary } from '../../progress/sitting-summary';
import { MarkButtons } from '../../review/mark-buttons';
import { LateBadge } from './student-row';

const COLUMN = { display: 'flex', flexDirection: 'column', flex: 1 } as const;

interface StudentAnswersProps {
  homeworkId: string;
  studentId: string;
  course: Course;
}

export function StudentAnswers({ course, ...input }: StudentAnswersProps) {
  const { t } = useTranslation('homework', { keyPrefix: 'answers' });
  const query = useQuery(useQueries().homework.studentHandIns.queryOptions({ input }));
  const [chosen, choose] = useState<string | null>(null);
  const handIns = query.data?.handIns ?? [];
  const shown = handIns.find(({ id }) => id === chosen) ?? handIns[0];
  const items = shown?.items;
  const scene = useMemo((): PreviewScene => ({ type: 'answers', items: items ?? [] }), [items]);

  return (
    <Loaded query={query}>
      {() =>
        shown && (
          <Tabs value={shown.id} onChange={choose} style={COLUMN}>
            <Tabs.List px="xs" display={handIns.length > 1 ? undefined : 'none'}>
              {handIns.map(({ id, isSurplus }) => (
                <Tabs.Tab key={id} value={id}>
                  {t(isSurplus ? 'surplus' : 'counted')}
                </Tabs.Tab>
              ))}
            </Tabs.List>
            <Tabs.Panel value={shown.id} style={COLUMN}>
              <Stack gap="sm" p="md" style={{ borderBottom: '1px solid var(--icc-line)' }}>
                <SittingSummary
                  sitting={shown}
                  showsBothTimes
                  badge={shown.isLate && <LateBadge />}
                />
                {shown.isSurplus && <Notice tone="awaiting" message={t('surplusHelp')} />}
                {shown.afterClosing && <Notice tone="awaiting" message={t('afterClosing')} />}
                <MarkButtons items={shown.items} />
              </Stack>
              {shown.items.length > 0 && (
                <StudentPreview frame="plain" scene={scene} courseLanguage={course.language} />
              )}
            </Tabs.Panel>
          </Tabs>
        )
      }
    </Loaded>
  );
}

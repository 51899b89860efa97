import type { Outputs } from '@icc/api';
import { NativeSelect, Stack, Tabs } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { ChartColumn } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useLanguage } from '../../../i18n';
import { useQueries, useReader, useRouteId } from '../../../platform';
import { EmptyState, Loaded, Page, Panel, Rows } from '../../../ui';
import { useColumns } from '../table';
import { Chart } from './chart';
import { Question } from './question';

const PARTS = ['test', 'practice'] as const;

function Results({ results }: { results: Outputs['progress']['lessonResults'] }) {
  const { t } = useTranslation('progress');
  const navigate = useNavigate();
  const lessonId = useRouteId('lessonId');
  const lessons = useColumns(results);
  const reader = useReader(results.class.course.language);
  const classPath = `/classes/${results.class.id}`;

  const questionsIn = (part: string) =>
    results.questions.filter(({ exercise }) => exercise.isTest === (part === 'test'));
  const answered = PARTS.filter((part) =>
    questionsIn(part).some(({ tally }) => Object.values(tally).some(Boolean)),
  );
  const [chosen, choose] = useState<string | null>(null);
  const part = answered.find((name) => name === chosen) ?? answered[0];

  return (
    <Page
      title={lessons.find(({ id }) => id === lessonId)?.title ?? ''}
      back={{ to: classPath, label: results.class.name }}
      actions={
        <NativeSelect
          aria-label={t('results.lesson')}
          maw="20rem"
          data={lessons.map(({ id, title }, at) => ({ value: id, label: `${at + 1}. ${title}` }))}
          value={lessonId}
          onChange={({ target }) =>
            void navigate(`${classPath}/lessons/${target.value}`, { replace: true })
          }
        />
      }
    >
      {part ? (
        <Tabs value={part} onChange={choose}>
          <Tabs.List mb="lg">
            {answered.map((name) => (
              <Tabs.Tab key={name} value={name}>
                {t(`work.${name}`)}
              </Tabs.Tab>
            ))}
          </Tabs.List>
          <Tabs.Panel value={part}>
            <Stack gap="lg">
              <Panel title={t('results.title')} help={t(`results.${part}Help`)}>
                <Chart questions={questionsIn(part)} />
              </Panel>
              <Rows label={t('results.questions')}>
                {questionsIn(part).map((result, at) => (
                  <Question
                    key={result.exercise.revisionId}
                    number={at + 1}
                    {...{ result, reader }}
                  />
                ))}
              </Rows>
            </Stack>
          </Tabs.Panel>
        </Tabs>
      ) : (
        <EmptyState icon={ChartColumn} title={t('work.none')} message={t('results.noneHelp')} />
      )}
    </Page>
  );
}

export function ResultsPage() {
  const input = {
    classId: useRouteId('classId'),
    lessonId: useRouteId('lessonId'),
    language: useLanguage(),
  };
  const query = useQuery(
    useQueries().progress.lessonResults.queryOptions({ input, placeholderData: keepPreviousData }),
  );
  return <Loaded query={query}>{(results) => <Results results={results} />}</Loaded>;
}

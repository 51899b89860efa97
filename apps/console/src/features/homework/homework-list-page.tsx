import type { TaughtHomework } from '@icc/api';
import { Group, Progress, Stack, Text } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { Check, NotebookPen } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useQueries } from '../../platform';
import { EmptyState, Khatam, Loaded, Page, Row, Rows, ShowMore } from '../../ui';
import { StateBadge } from '../courses/state-badge';
import { HomeworkMenu } from './homework-menu';
import { NewHomeworkButton } from './new-homework';
import { useSummary } from './use-summary';

function HomeworkRow({ homework }: { homework: TaughtHomework }) {
  const { id, state } = homework;
  const { title, facts, tally, percent } = useSummary(homework);
  const isDraft = state === 'draft';
  const star =
    percent === 100 ? (
      <Khatam variant="filled">
        <Check size={16} />
      </Khatam>
    ) : (
      <Khatam variant={isDraft ? 'outlined' : 'tinted'}>
        <NotebookPen size={16} />
      </Khatam>
    );
  const standing = (
    <Group gap="sm">
      {state !== 'published' && <StateBadge state={state} />}
      {!isDraft && (
        <Stack gap={4} miw="8.5rem">
          <Text size="sm">{tally}</Text>
          <Progress aria-hidden size="sm" color="secondary" value={percent} />
        </Stack>
      )}
    </Group>
  );

  return (
    <Row
      to={`/homework/${id}${isDraft ? '/edit' : ''}`}
      {...{ title, facts }}
      leading={star}
      badge={standing}
    >
      <HomeworkMenu id={id} title={title} />
    </Row>
  );
}

export function HomeworkListPage() {
  const { t } = useTranslation('homework');
  const query = useInfiniteQuery(
    useQueries().homework.homeworkList.infiniteOptions({
      input: (after: string | undefined) => ({ after }),
      initialPageParam: undefined,
      getNextPageParam: ({ next }) => next,
      select: ({ pages }) => pages.flatMap(({ homework }) => homework),
    }),
  );

  return (
    <Page
      title={t('title')}
      subtitle={t('help')}
      actions={Boolean(query.data?.length) && <NewHomeworkButton />}
    >
      <Loaded query={query}>
        {(all) =>
          all.length === 0 ? (
            <EmptyState icon={NotebookPen} title={t('none')} message={t('noneHelp')}>
              <NewHomeworkButton />
            </EmptyState>
          ) : (
            <Stack>
              <Rows label={t('title')}>
                {all.map((homework) => (
                  <HomeworkRow key={homework.id} homework={homework} />
                ))}
              </Rows>
              <ShowMore query={query} label={t('more')} />
            </Stack>
          )
        }
      </Loaded>
    </Page>
  );
}

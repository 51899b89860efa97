import type { Outputs } from '@icc/api';
import { Avatar, Button, Stack, Title } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { Archive } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useClient, useCourseTitle, useQueries } from '../../platform';
import { Notice, Row, Rows, ShowMore, useWrite } from '../../ui';

export function ArchivedNotice({ classId }: { classId: string }) {
  const { t } = useTranslation('terms', { keyPrefix: 'archive' });
  const { api } = useClient();
  const reopen = useWrite(() => api.terms.archiveClass({ classId, archived: false }));

  return (
    <Notice tone="awaiting" icon={Archive} title={t('title')} message={t('message')}>
      <Button variant="default" loading={reopen.isPending} onClick={() => reopen.mutate()}>
        {t('reopen')}
      </Button>
    </Notice>
  );
}

export function ArchivedClasses({ archived, next }: Outputs['classes']['archivedClasses']) {
  const { t } = useTranslation(['terms', 'common']);
  const titleOf = useCourseTitle();
  const later = useInfiniteQuery(
    useQueries().classes.archivedClasses.infiniteOptions({
      input: (after: string) => ({ after }),
      initialPageParam: next ?? '',
      getNextPageParam: (page) => page.next,
      // The first page came with the classes. Later ones are kept fresh once they are asked for.
      enabled: ({ state }) => state.data !== undefined,
    }),
  );
  const classes = [...archived, ...(later.data?.pages.flatMap((page) => page.archived) ?? [])];
  const hasNextPage = later.data ? later.hasNextPage : next !== null;
  if (classes.length === 0) return null;

  return (
    <Stack component="section" gap="sm">
      <Title order={2} size="h3">
        {t('archive.list')}
      </Title>
      <Rows label={t('archive.list')}>
        {classes.map(({ id, name, course, studentCount }) => (
          <Row
            key={id}
            title={name}
            to={`/classes/${id}`}
            facts={[titleOf(course), t('common:count.students', { count: studentCount })]}
            leading={
              <Avatar aria-hidden color="gray">
                <Archive size={18} />
              </Avatar>
            }
          />
        ))}
      </Rows>
      <ShowMore query={{ ...later, hasNextPage }} label={t('archive.more')} />
    </Stack>
  );
}

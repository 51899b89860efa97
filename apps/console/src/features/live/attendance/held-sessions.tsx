import { Badge, Stack } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { ClipboardCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useQueries } from '../../../platform';
import { EmptyState, Loaded, Rows, ShowMore } from '../../../ui';
import { SessionRow } from '../session-row';

export function HeldSessions() {
  const { t } = useTranslation('live', { keyPrefix: 'attendance' });
  const query = useInfiniteQuery(
    useQueries().live.heldSessions.infiniteOptions({
      input: (after: string | undefined) => ({ after }),
      initialPageParam: undefined,
      getNextPageParam: ({ next }) => next,
      select: ({ pages }) => pages.flatMap(({ sessions }) => sessions),
    }),
  );

  if (query.data?.length === 0) {
    return <EmptyState icon={ClipboardCheck} title={t('none')} message={t('noneHelp')} />;
  }
  return (
    <Loaded query={query}>
      {(sessions) => (
        <Stack>
          <Rows label={t('label')}>
            {sessions.map(({ attendedCount: attended, studentCount: total, ...session }) => (
              <SessionRow
                key={session.id}
                session={session}
                to={`/live/attendance/${session.id}`}
                facts={[t(session.isOnline ? 'online' : 'inRoom')]}
                badge={<Badge color="gray">{t('attended', { attended, total })}</Badge>}
              />
            ))}
          </Rows>
          <ShowMore query={query} label={t('earlier')} />
        </Stack>
      )}
    </Loaded>
  );
}

import { Button, Group, Menu, Select, Stack, Title } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { Inbox as Tray, Megaphone } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useQueries, useWorkplace } from '../../platform';
import { EmptyState, Loaded, ShowMore } from '../../ui';
import { InboxEntry } from './inbox-entry';
import styles from './messages.module.css';

function Threads({ classId }: { classId: string | undefined }) {
  const { t } = useTranslation('messages');
  const query = useInfiniteQuery(
    useQueries().messages.inbox.infiniteOptions({
      input: (before: string | undefined) => ({ classId, before }),
      initialPageParam: undefined,
      getNextPageParam: ({ threads, hasOlder }) => (hasOlder ? threads.at(-1)?.latest.id : null),
    }),
  );

  return (
    <Loaded query={query}>
      {({ pages }) => {
        const threads = pages.flatMap((page) => page.threads);
        if (threads.length === 0)
          return <EmptyState icon={Tray} title={t('none')} message={t('noneHelp')} />;
        return (
          <Stack component="nav" aria-label={t('conversations')} gap={0}>
            {threads.map((thread) => (
              <InboxEntry key={`${thread.classId} ${thread.student.id}`} thread={thread} />
            ))}
            <ShowMore query={query} label={t('more')} />
          </Stack>
        );
      }}
    </Loaded>
  );
}

export function Inbox() {
  const { t } = useTranslation('messages');
  const { classes } = useWorkplace();
  const [classId, setClassId] = useState('');

  return (
    <div className={styles.inbox}>
      <Stack p={20} pt="lg">
        <Group justify="space-between">
          <Title order={1}>{t('title')}</Title>
          <Menu>
            <Menu.Target>
              <Button
                variant="light"
                leftSection={<Megaphone size={18} />}
                disabled={classes.length === 0}
              >
                {t('announce')}
              </Button>
            </Menu.Target>
            <Menu.Dropdown>
              <Menu.Label>{t('whichClass')}</Menu.Label>
              {classes.map(({ id, name }) => (
                <Menu.Item key={id} component={Link} to={`/messages/${id}`}>
                  <bdi>{name}</bdi>
                </Menu.Item>
              ))}
            </Menu.Dropdown>
          </Menu>
        </Group>
        {classes.length > 1 && (
          <Select
            aria-label={t('filter')}
            data={[
              { value: '', label: t('allClasses') },
              ...classes.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={classId}
            onChange={(id) => setClassId(id ?? '')}
          />
        )}
      </Stack>
      <Threads classId={classId || undefined} />
    </div>
  );
}

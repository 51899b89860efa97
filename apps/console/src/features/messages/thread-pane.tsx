import { ActionIcon, Badge, Box, Button, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentVisibility } from '@mantine/hooks';
import { useInfiniteQuery } from '@tanstack/react-query';
import { ArrowLeft } from 'lucide-react';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useClient, useQueries } from '../../platform';
import { Loaded, ShowMore } from '../../ui';
import { Bubbles } from './bubbles';
import { Composer } from './composer';
import type { Address } from './drafts';
import styles from './messages.module.css';

/** A thread left open in a hidden tab has not been read. */
function useMarkRead({ classId, studentId }: Address, messageId: string | undefined) {
  const { api } = useClient();
  const isInView = useDocumentVisibility() === 'visible';
  useEffect(() => {
    if (!isInView || !studentId || !messageId) return;
    api.messages.readQuestions({ classId, studentId, messageId }).catch(() => undefined);
  }, [api, classId, studentId, messageId, isInView]);
}

export function ThreadPane(address: Address) {
  const { t } = useTranslation(['messages', 'classes', 'terms']);
  const scroller = useRef<HTMLDivElement>(null);
  const query = useInfiniteQuery(
    useQueries().messages.classThread.infiniteOptions({
      input: (before: string | undefined) => ({ ...address, before }),
      initialPageParam: undefined,
      getNextPageParam: ({ messages, hasOlder }) => (hasOlder ? messages.at(-1)?.id : null),
    }),
  );
  const messages = query.data?.pages.flatMap((page) => page.messages) ?? [];
  useMarkRead(address, messages.find(({ kind }) => kind === 'question')?.id);

  return (
    <Loaded query={query}>
      {({ pages: [thread] }) => {
        if (!thread) return null;
        const { student, className, courseLanguage } = thread;
        const status = student?.status ?? 'active';
        return (
          <>
            <Group component="header" gap="0 0.75rem" className={styles.header}>
              <ActionIcon component={Link} to="/messages" aria-label={t('back')} hiddenFrom="sm">
                <ArrowLeft size={20} />
              </ActionIcon>
              <Box flex="1 1 6rem" miw={0}>
                <Title order={2} size="h3">
                  <bdi>{student?.displayName ?? t('announcements')}</bdi>
                </Title>
                <Text size="sm" c="dimmed">
                  <bdi>{className}</bdi>
                </Text>
              </Box>
              {status !== 'active' && (
                <Badge color="gray">{t(`classes:roster.status.${status}`)}</Badge>
              )}
              {student && (
                <Button
                  component={Link}
                  to={`/classes/${address.classId}/students/${student.id}`}
                  variant="subtle"
                  px="sm"
                  flex="none"
                >
                  {t('classes:progress')}
                </Button>
              )}
            </Group>
            <div ref={scroller} role="log" tabIndex={0} className={styles.scroller}>
              <Stack gap="xs">
                <ShowMore query={query} label={t('earlier')} />
                {!query.hasNextPage && (
                  <Text size="sm" c="dimmed" ta="center" maw={420} mx="auto">
                    {t(student ? 'private' : 'announcementHelp')}
                  </Text>
                )}
                <Bubbles messages={messages} courseLanguage={courseLanguage} />
              </Stack>
            </div>
            {thread.isArchived && (
              <Text size="sm" c="dimmed" ta="center" className={styles.composer}>
                {t('terms:archive.title')}
              </Text>
            )}
            {status === 'active' && !thread.isArchived && (
              <Composer address={address} onSent={() => scroller.current?.scrollTo(0, 0)} />
            )}
          </>
        );
      }}
    </Loaded>
  );
}

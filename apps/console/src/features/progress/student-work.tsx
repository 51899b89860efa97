import type { Inputs } from '@icc/api';
import { Box, Button, Group, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { NotebookPen, RotateCcw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useClient, useQueries } from '../../platform';
import { EmptyState, Loaded, useWrite } from '../../ui';
import { AnswerTabs } from './answer-tabs';

interface StudentWorkProps {
  cell: Inputs['work']['studentWork'];
  hasTest: boolean;
}

export function StudentWork({ cell, hasTest }: StudentWorkProps) {
  const { t } = useTranslation('progress');
  const { api } = useClient();
  const query = useQuery(useQueries().work.studentWork.queryOptions({ input: cell }));
  const reopen = useWrite(() => api.work.reopenTest(cell));

  return (
    <Loaded query={query}>
      {(work) => (
        <>
          {work.sittings.length + work.practice.length > 0 ? (
            <AnswerTabs work={work} />
          ) : (
            <Box flex={1}>
              <EmptyState icon={NotebookPen} title={t('work.none')} message={t('work.noneHelp')} />
            </Box>
          )}
          {hasTest && (
            <Group justify="space-between" px="md" py="sm" mih={64} bg="var(--icc-background)">
              <Text role="status" size="sm" c="dimmed">
                {work.triesLeft > 0
                  ? t('work.triesLeft', { count: work.triesLeft })
                  : t('work.noTries')}
              </Text>
              {work.triesLeft === 0 && (
                <Button
                  variant="default"
                  leftSection={<RotateCcw size={16} />}
                  loading={reopen.isPending}
                  onClick={() => reopen.mutate()}
                >
                  {t('work.reopen')}
                </Button>
              )}
            </Group>
          )}
        </>
      )}
    </Loaded>
  );
}

import type { QueueEntry } from '@icc/api';
import { Button, Group, ScrollArea, Text } from '@mantine/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyCap } from '../keys';

const MOST_SHOWN = 20;

interface UpNextProps {
  entries: QueueEntry[];
  onOpen: (entry: QueueEntry) => void;
  onSkip: () => void;
}

type WaitingProps = { entry: QueueEntry } & Pick<UpNextProps, 'onOpen'>;

const Waiting = memo(function Waiting({ entry, onOpen }: WaitingProps) {
  return (
    <Button
      variant="light"
      color="gray"
      radius="xl"
      px="sm"
      fw={400}
      flex="none"
      onClick={() => onOpen(entry)}
    >
      <bdi>{entry.studentName}</bdi>
    </Button>
  );
});

export function UpNext({ entries, onOpen, onSkip }: UpNextProps) {
  const { t } = useTranslation('review');
  if (entries.length === 0) return null;

  return (
    <Group role="group" aria-label={t('upNext')} gap="xs" wrap="nowrap">
      <Text size="sm" c="dimmed" flex="none">
        {t('upNext')}
      </Text>
      <ScrollArea flex={1} scrollbars="x" scrollbarSize={4}>
        <Group gap={6} wrap="nowrap" p={4}>
          {entries.slice(0, MOST_SHOWN).map((entry) => (
            <Waiting key={entry.attemptId} entry={entry} onOpen={onOpen} />
          ))}
        </Group>
      </ScrollArea>
      <Button
        variant="subtle"
        px="xs"
        flex="none"
        rightSection={<KeyCap>N</KeyCap>}
        onClick={onSkip}
      >
        {t('skip')}
      </Button>
    </Group>
  );
}

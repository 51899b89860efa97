import { Button, Group, Paper, Stack, Text } from '@mantine/core';
import { Mic } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ArabicText } from '../../../../../ui';
import { LevelMeter } from '../../../../../ui/media';
import type { GridRecorder } from './use-grid-recorder';

export function RecordingBar({ grid, total }: { grid: GridRecorder; total: number }) {
  const { t } = useTranslation('lesson');
  const { recorder, current, silentCount } = grid;

  if (!recorder.recording) {
    return (
      <Group gap="sm">
        <Button
          variant="light"
          leftSection={<Mic size={16} />}
          loading={recorder.isStarting}
          onClick={grid.begin}
        >
          {t(silentCount > 0 ? 'grid.record' : 'grid.recordAgain')}
        </Button>
        <Text role="status" size="sm" c="dimmed">
          {t('grid.recorded', { done: total - silentCount, total })}
        </Text>
      </Group>
    );
  }

  return (
    <Paper bg="var(--icc-background)" p="md">
      <Stack align="center" gap="xs">
        <div aria-live="polite">
          <ArabicText variant="letter" fz="4rem" ta="center">
            {current?.text ?? ''}
          </ArabicText>
        </div>
        <Group w="min(20rem, 100%)">
          <LevelMeter recording={recorder.recording} />
        </Group>
        <Text size="sm" c="dimmed" ta="center">
          {t('grid.say')}
        </Text>
        <Group gap="xs" justify="center">
          <Button autoFocus onClick={grid.next}>
            {t(grid.isLast ? 'grid.finish' : 'grid.next')}
          </Button>
          <Button variant="default" onClick={recorder.discard}>
            {t('grid.stop')}
          </Button>
        </Group>
      </Stack>
    </Paper>
  );
}

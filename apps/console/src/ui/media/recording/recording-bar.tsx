import { Button, Group } from '@mantine/core';
import { Square } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { LevelMeter } from './level-meter';
import type { Recorder } from './recorder';

export function RecordingBar({ recorder }: { recorder: Recorder }) {
  const { t } = useTranslation('media');
  return (
    <Group gap="sm" justify="end">
      {recorder.recording && <LevelMeter recording={recorder.recording} />}
      <Group gap="xs">
        <Button variant="default" onClick={recorder.discard}>
          {t('discard')}
        </Button>
        <Button
          autoFocus
          leftSection={<Square size={14} fill="currentColor" />}
          onClick={recorder.stop}
        >
          {t('recorder.stop')}
        </Button>
      </Group>
    </Group>
  );
}

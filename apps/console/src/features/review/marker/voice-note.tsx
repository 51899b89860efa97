import type { AudioRef } from '@icc/domain';
import { ActionIcon, Box, Button, Group } from '@mantine/core';
import { Mic, Square, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { AudioPlayer, LevelMeter, MicrophoneProblem } from '../../../ui/media';
import { useDesk } from '../../desk/desk-provider';
import { KeyCap } from '../keys';
import type { VoiceStatus } from './use-voice';

interface VoiceNoteProps extends VoiceStatus {
  label: string;
  hasKey: boolean;
  value: AudioRef | null;
  onToggle: () => void;
  onRemove: () => void;
}

export function VoiceNote(props: VoiceNoteProps) {
  const { label, hasKey, value, recording, problem, onToggle, onRemove } = props;
  const { t } = useTranslation(['review', 'media']);
  const desk = useDesk();

  return (
    <>
      {value && !recording ? (
        <Group gap="xs" wrap="nowrap">
          <Box flex={1}>
            <AudioPlayer
              key={value.mediaId}
              audio={value}
              localUrl={desk.voiceUrl(value.mediaId)}
            />
          </Box>
          <ActionIcon aria-label={t('removeVoice')} onClick={onRemove}>
            <Trash2 size={18} />
          </ActionIcon>
        </Group>
      ) : (
        <Group gap="xs">
          {recording && <LevelMeter recording={recording} />}
          <Button
            variant="light"
            flex={recording ? 'none' : 1}
            leftSection={recording ? <Square size={14} fill="currentColor" /> : <Mic size={18} />}
            rightSection={hasKey && <KeyCap>R</KeyCap>}
            onClick={onToggle}
          >
            {recording ? t('media:recorder.stop') : label}
          </Button>
        </Group>
      )}
      {problem && <MicrophoneProblem problem={problem} />}
    </>
  );
}

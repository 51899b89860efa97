import type { AudioRef } from '@icc/domain';
import { ActionIcon, Box, Button, Group } from '@mantine/core';
import { Mic, Square, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { AudioPlayer, LevelMeter, MicrophoneProblem } from '../../../ui/media';
import { useDesk } from '../../desk/desk-provider';
import { KeyCap } from '../keys';
import type { Voice } from './use-voice';

interface VoiceNoteProps {
  /** Tells this note from the others that share the microphone. */
  name: string;
  label: string;
  voice: Voice;
  hasKey: boolean;
  value: AudioRef | null;
  onChange: (value: AudioRef | null) => void;
}

export function VoiceNote({ name, label, voice, hasKey, value, onChange }: VoiceNoteProps) {
  const { t } = useTranslation(['review', 'media']);
  const desk = useDesk();
  const { recording, problem } =
    voice.target === name ? voice.recorder : { recording: null, problem: null };

  return (
    <>
      {value && !recording ? (
        <Group gap="xs" wrap="nowrap">
          <Box flex={1}>
            <AudioPlayer audio={value} localUrl={desk.voiceUrl(value.mediaId)} />
          </Box>
          <ActionIcon aria-label={t('removeVoice')} onClick={() => onChange(null)}>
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
            onClick={() => voice.toggle(name, onChange)}
          >
            {recording ? t('media:recorder.stop') : label}
          </Button>
        </Group>
      )}
      {problem && <MicrophoneProblem problem={problem} />}
    </>
  );
}

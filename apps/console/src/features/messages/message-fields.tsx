import type { Message } from '@icc/api';
import { directionOf, LIMITS, textDirection } from '@icc/domain';
import { ActionIcon, Box, Button, Group, Textarea } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { Mic, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { AudioPlayer, MicrophoneProblem } from '../../ui/media';
import { RecordingBar } from '../../ui/media/recording/recording-bar';
import { useDesk } from '../desk/desk-provider';
import { useVoice } from '../review/marker/use-voice';

type Content = Pick<Message, 'body' | 'voice'>;

interface MessageFieldsProps {
  label: string;
  value: Content;
  onChange: (change: Partial<Content>) => void;
  /** With it, these are a thread's last line. Without it, they are part of a form. */
  onSend?: () => void;
  isSending?: boolean;
}

export function MessageFields({ label, value, onChange, onSend, isSending }: MessageFieldsProps) {
  const { t } = useTranslation('messages');
  const language = useLanguage();
  const desk = useDesk();
  const { recorder, toggle, finish } = useVoice();
  const isSpeaking = recorder.recording !== null;
  const isReady = !isSpeaking && (value.body.trim() !== '' || value.voice !== null);

  function submit() {
    if (isReady && !isSending) void finish().then((isKept) => isKept && onSend?.());
  }

  return (
    <>
      <MicrophoneProblem problem={recorder.problem} />
      {recorder.recording && <RecordingBar recorder={recorder} />}
      {value.voice && (
        <Group role="group" aria-label={t('voice')} gap="xs" wrap="nowrap">
          <Box flex={1}>
            <AudioPlayer audio={value.voice} localUrl={desk.voiceUrl(value.voice.mediaId)} />
          </Box>
          <ActionIcon aria-label={t('removeVoice')} onClick={() => onChange({ voice: null })}>
            <Trash2 size={18} />
          </ActionIcon>
        </Group>
      )}
      <Group gap="xs" align="end" justify="end">
        <Textarea
          {...(onSend
            ? { 'aria-label': label, placeholder: label, maxRows: 8 }
            : { label, minRows: 4 })}
          autosize
          flex="1 1 9rem"
          dir={textDirection(value.body) ?? directionOf(language)}
          maxLength={LIMITS.message}
          readOnly={isSending}
          value={value.body}
          onChange={({ target }) => onChange({ body: target.value })}
          onKeyDown={getHotkeyHandler([['mod+Enter', submit]])}
        />
        <ActionIcon
          variant="default"
          size="var(--icc-control)"
          aria-label={t('record')}
          loading={recorder.isStarting}
          disabled={isSpeaking || value.voice !== null}
          onClick={() => toggle('message', (voice) => onChange({ voice }))}
        >
          <Mic size={20} />
        </ActionIcon>
        {onSend && (
          <Button disabled={!isReady} loading={isSending} onClick={submit}>
            {t('send')}
          </Button>
        )}
      </Group>
    </>
  );
}

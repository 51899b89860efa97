import type { Message } from '@icc/api';
import { directionOf, LIMITS, textDirection } from '@icc/domain';
import { ActionIcon, Box, Button, Group, Textarea } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { Mic, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import {
  AudioPlayer,
  MicrophoneProblem,
  UploadStatus,
  useRecorder,
  useUpload,
} from '../../ui/media';
import { RecordingBar } from '../../ui/media/recording/recording-bar';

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
  const recorder = useRecorder();
  const { uploads, start } = useUpload('voiceNote', t('voice'));

  const isSpeaking = recorder.recording !== null || uploads.length > 0;
  const isReady = !isSpeaking && (value.body.trim() !== '' || value.voice !== null);
  const submit = () => isReady && !isSending && onSend?.();

  return (
    <>
      <MicrophoneProblem problem={recorder.problem} />
      {recorder.recording && <RecordingBar recorder={recorder} />}
      {uploads.map((upload) => (
        <UploadStatus key={upload.id} upload={upload} />
      ))}
      {value.voice && (
        <Group role="group" aria-label={t('voice')} gap="xs" wrap="nowrap">
          <Box flex={1}>
            <AudioPlayer audio={value.voice} />
          </Box>
          <ActionIcon aria-label={t('removeVoice')} onClick={() => onChange({ voice: null })}>
            <Trash2 size={18} />
          </ActionIcon>
        </Group>
      )}
      <Group gap="xs" align="end" wrap="nowrap">
        <Textarea
          {...(onSend
            ? { 'aria-label': label, placeholder: label, maxRows: 8 }
            : { label, minRows: 4 })}
          autosize
          flex={1}
          dir={textDirection(value.body) ?? directionOf(language)}
          maxLength={LIMITS.message}
          readOnly={isSending}
          value={value.body}
          onChange={({ target }) => onChange({ body: target.value })}
          onKeyDown={getHotkeyHandler([['mod+Enter', submit]])}
        />
        <ActionIcon
          variant="default"
          size="input-md"
          aria-label={t('record')}
          loading={recorder.isStarting}
          disabled={isSpeaking || value.voice !== null}
          onClick={() => recorder.start((take) => start(take, (voice) => onChange({ voice })))}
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

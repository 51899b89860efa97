import { directionOf, LIMITS, textDirection } from '@icc/domain';
import { ActionIcon, Box, Button, Group, Stack, Textarea } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { Mic, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { errorMessage, useServices } from '../../platform';
import { Notice } from '../../ui';
import {
  AudioPlayer,
  MicrophoneProblem,
  UploadStatus,
  useRecorder,
  useUpload,
} from '../../ui/media';
import { RecordingBar } from '../../ui/media/recording/recording-bar';
import { useDraft, type Address } from './drafts';
import styles from './messages.module.css';

export function Composer({ address, onSent }: { address: Address; onSent: () => void }) {
  const { classId, studentId } = address;
  const { t } = useTranslation('messages');
  const language = useLanguage();
  const { client, queries, queryClient } = useServices();
  const { draft, change, clear } = useDraft(address);
  const recorder = useRecorder();
  const { uploads, start } = useUpload('voiceNote', t('voice'));

  const send = useMutation({
    async mutationFn() {
      await (studentId
        ? client.api.messages.sendReply({ ...draft, classId, studentId })
        : client.api.messages.sendAnnouncement({ ...draft, classId }));
      clear(draft);
      await queryClient.invalidateQueries({ queryKey: queries.messages.key() });
    },
    onSuccess: onSent,
  });

  const isSpeaking = recorder.recording !== null || uploads.length > 0;
  const isReady = !isSpeaking && (draft.body.trim() !== '' || draft.voice !== null);
  const submit = () => isReady && !send.isPending && send.mutate();
  const label = t(studentId ? 'write' : 'writeToClass');

  return (
    <Stack gap="xs" className={styles.composer}>
      {send.isError && (
        <Notice tone="wrong" title={t('notSent')} message={errorMessage(send.error)} />
      )}
      <MicrophoneProblem problem={recorder.problem} />
      {recorder.recording && <RecordingBar recorder={recorder} />}
      {uploads.map((upload) => (
        <UploadStatus key={upload.id} upload={upload} />
      ))}
      {draft.voice && (
        <Group role="group" aria-label={t('voice')} gap="xs" wrap="nowrap">
          <Box flex={1}>
            <AudioPlayer audio={draft.voice} />
          </Box>
          <ActionIcon aria-label={t('removeVoice')} onClick={() => change({ voice: null })}>
            <Trash2 size={18} />
          </ActionIcon>
        </Group>
      )}
      <Group gap="xs" align="end" wrap="nowrap">
        <Textarea
          autosize
          minRows={1}
          maxRows={8}
          flex={1}
          aria-label={label}
          placeholder={label}
          dir={textDirection(draft.body) ?? directionOf(language)}
          maxLength={LIMITS.message}
          readOnly={send.isPending}
          value={draft.body}
          onChange={({ target }) => change({ body: target.value })}
          onKeyDown={getHotkeyHandler([['mod+Enter', submit]])}
        />
        <ActionIcon
          variant="default"
          size="input-md"
          aria-label={t('record')}
          loading={recorder.isStarting}
          disabled={isSpeaking || draft.voice !== null}
          onClick={() => recorder.start((take) => start(take, (voice) => change({ voice })))}
        >
          <Mic size={20} />
        </ActionIcon>
        <Button disabled={!isReady} loading={send.isPending} onClick={submit}>
          {t('send')}
        </Button>
      </Group>
    </Stack>
  );
}

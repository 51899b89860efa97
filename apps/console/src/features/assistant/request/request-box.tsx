import type { Outputs } from '@icc/api';
import { directionOf, LIMITS, textDirection } from '@icc/domain';
import { ActionIcon, Button, Group, Loader, Stack, Text, Textarea } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { Mic } from 'lucide-react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n';
import { errorMessage } from '../../../platform';
import { LanguageSelect, Notice } from '../../../ui';
import { MicrophoneProblem, useRecorder } from '../../../ui/media';
import { RecordingBar } from '../../../ui/media/recording/recording-bar';
import type { Request } from './use-request';

export type Providers = Pick<Outputs['assistant']['assistant'], 'drafter' | 'transcriber'>;

interface RequestBoxProps {
  purpose: 'ask' | 'change';
  request: Request;
  providers: Providers;
  onSend: () => void;
}

export function RequestBox({ purpose, request, providers, onSend }: RequestBoxProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const language = useLanguage();
  const recorder = useRecorder();
  const { recording, stop } = recorder;
  const { words, work, error, hearAgain } = request;
  const isReady = words.trim() !== '' && !work && !recording;

  useEffect(() => {
    if (!recording) return;
    const limit = setTimeout(stop, LIMITS.spokenRequestMs);
    return () => clearTimeout(limit);
  }, [recording, stop]);

  return (
    <Stack gap="xs">
      <Textarea
        data-autofocus
        data-scratch
        autoFocus={purpose === 'ask'}
        autosize
        minRows={purpose === 'ask' ? 4 : 1}
        maxRows={12}
        label={t(`${purpose}.label`)}
        description={request.isTranscript && t('checkTranscript')}
        placeholder={t(`${purpose}.hint`)}
        dir={textDirection(words) ?? directionOf(language)}
        maxLength={LIMITS.assistantWords}
        readOnly={work !== null}
        value={words}
        onChange={({ target }) => request.setWords(target.value)}
        onKeyDown={getHotkeyHandler([['mod+Enter', () => isReady && onSend()]])}
      />
      {error !== null && (
        <Notice tone="wrong" message={errorMessage(error)}>
          {hearAgain && (
            <Button variant="default" onClick={hearAgain}>
              {t('hearAgain')}
            </Button>
          )}
        </Notice>
      )}
      <MicrophoneProblem problem={recorder.problem} />
      {recording && <RecordingBar recorder={recorder} />}
      {work && (
        <Group gap="sm" wrap="nowrap">
          <Loader size="sm" aria-hidden />
          <Text role="status" size="sm" flex={1}>
            {t(`stages.${work.stage}`)}
          </Text>
          <Button variant="default" flex="none" onClick={work.cancel}>
            {t('common:cancel')}
          </Button>
        </Group>
      )}
      {!work && !recording && (
        <Group gap="xs">
          {providers.transcriber && (
            <>
              <ActionIcon
                variant="default"
                size="var(--icc-control)"
                aria-label={t('speak')}
                loading={recorder.isStarting}
                onClick={() => recorder.start((take) => void request.hear(take))}
              >
                <Mic size={20} />
              </ActionIcon>
              <LanguageSelect
                aria-label={t('spokenLanguage')}
                value={request.language}
                onChange={request.setLanguage}
              />
            </>
          )}
          <Button
            ms="auto"
            variant={purpose === 'ask' ? 'filled' : 'light'}
            disabled={!isReady}
            onClick={onSend}
          >
            {t(`${purpose}.action`)}
          </Button>
        </Group>
      )}
    </Stack>
  );
}

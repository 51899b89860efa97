import { isRefusal } from '@icc/api';
import { Box, Button, Group, Progress, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { errorMessage } from '../../../platform';
import { Notice } from '../../notice';
import type { Upload } from './upload';

export function UploadStatus({ upload }: { upload: Upload }) {
  const { t } = useTranslation(['media', 'common']);
  const state = useStore(upload.state);
  if (state.phase === 'ended') return null;

  if (state.phase === 'failed') {
    const isUnsupported = isRefusal(state.error, 'UNSUPPORTED_FILE');
    return (
      <Notice
        tone="wrong"
        title={t('upload.failed')}
        message={isUnsupported ? t(`${upload.kind}.unsupported`) : errorMessage(state.error)}
      >
        {state.canRetry && <Button onClick={upload.retry}>{t('common:retry')}</Button>}
        <Button variant="default" onClick={upload.cancel}>
          {t(state.canRetry ? 'discard' : 'common:close')}
        </Button>
      </Notice>
    );
  }

  const isAllSent = state.phase === 'sending' && state.progress === 1;
  const step = t(isAllSent ? 'upload.checking' : `upload.${state.phase}`);
  return (
    <Group wrap="nowrap">
      <Box flex={1}>
        <Group justify="space-between" wrap="nowrap" mb={6}>
          <Text size="sm" role="status">
            {step}
          </Text>
          {!isAllSent && (
            <Text size="sm" c="dimmed">
              {t('upload.percent', { fraction: state.progress })}
            </Text>
          )}
        </Group>
        <Progress
          color="secondary"
          value={Math.round(state.progress * 100)}
          animated={isAllSent}
          aria-label={step}
        />
      </Box>
      <Button variant="default" flex="none" onClick={upload.cancel}>
        {t('common:cancel')}
      </Button>
    </Group>
  );
}

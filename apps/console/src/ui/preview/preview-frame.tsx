import type { PreviewState } from '@icc/api';
import { Button, Loader } from '@mantine/core';
import { WifiOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../empty-state';
import styles from './student-preview.module.css';
import { usePreviewFrame } from './use-preview-frame';

export function PreviewFrame({ state, onRetry }: { state: PreviewState; onRetry: () => void }) {
  const { t } = useTranslation();
  const { frameRef, src, isReady, isOverdue } = usePreviewFrame(state);
  const title = t(state.scene.type === 'answers' ? 'preview.answers' : 'preview.title');
  return (
    <>
      <iframe ref={frameRef} src={src} title={title} className={styles.layer} />
      {!isReady && (
        <div role="status" aria-label={t('loading')} className={styles.layer}>
          {isOverdue ? (
            <EmptyState icon={WifiOff} title={t('preview.slow')} message={t('preview.slowHelp')}>
              <Button variant="default" onClick={onRetry}>
                {t('retry')}
              </Button>
            </EmptyState>
          ) : (
            <Loader size="sm" />
          )}
        </div>
      )}
    </>
  );
}

import { mediaIdsIn } from '@icc/domain';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DiskFullError } from '../../device/files/disk-full';
import { showToast } from '../../ui';
import { useLibrary } from './student-media';

const FIRST_RETRY_MS = 10_000;
const LONGEST_RETRY_MS = 300_000;

/** Copies the content's files to the device, and tries again while it stays on screen. */
export function useKeepMedia(classId: string, content: unknown) {
  const { keep } = useLibrary();
  const { t } = useTranslation('offline');
  // As text, so that a refetch which names the same files starts nothing anew.
  const mediaIds = useMemo(() => mediaIdsIn(content).join(), [content]);

  useEffect(() => {
    if (!mediaIds) return;
    let isShown = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function attempt(retryMs: number) {
      const isComplete = await keep(classId, mediaIds.split(',')).catch((error: unknown) => {
        const isNews = error instanceof DiskFullError && retryMs === FIRST_RETRY_MS;
        if (isNews && isShown) showToast(t('lessonNotKept'), 'awaiting');
        return false;
      });
      if (isComplete || !isShown) return;
      timer = setTimeout(() => void attempt(Math.min(retryMs * 2, LONGEST_RETRY_MS)), retryMs);
    }

    void attempt(FIRST_RETRY_MS);
    return () => {
      isShown = false;
      clearTimeout(timer);
    };
  }, [keep, classId, mediaIds, t]);
}

import type { PreviewScene } from '@icc/api';
import { useMemo } from 'react';
import { useInstitute } from '../../../../platform';
import { isLesson, type Draft } from './draft';

/** A draft as students would get it, open at one block or exercise. */
export function useDraftScene(draft: Draft, focusId: string | null): PreviewScene {
  const { timeZone } = useInstitute();
  return useMemo(
    () =>
      isLesson(draft)
        ? { type: 'lesson', draft, focusId }
        : { type: 'homework', draft, focusId, timeZone },
    [draft, focusId, timeZone],
  );
}

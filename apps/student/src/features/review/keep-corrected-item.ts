import type { CorrectedItem, CorrectionRow } from '@icc/api';
import { useEffect, useState } from 'react';
import { useStudent } from '../../offline';
import { useKeepMedia } from '../media';

type Wanted = Pick<CorrectionRow, 'classId' | 'attemptId' | 'feedbackId'>;

/** Copies a correction and its sounds to the device, once, so that it opens with no network. */
export function KeepCorrectedItem({ classId, attemptId, feedbackId }: Wanted) {
  const { cache, reads } = useStudent();
  const [item, setItem] = useState<CorrectedItem>();
  useKeepMedia(classId, item);

  useEffect(() => {
    const read = reads.correctedItem(classId, attemptId);
    const held = async () => (await cache.peek(read.queryKey))?.item;
    async function keep() {
      if ((await held())?.attempt.feedback?.id !== feedbackId) await cache.fetchAhead(read);
      setItem(await held());
    }
    void keep();
  }, [cache, reads, classId, attemptId, feedbackId]);

  return null;
}

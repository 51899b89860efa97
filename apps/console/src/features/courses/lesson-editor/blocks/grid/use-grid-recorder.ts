import type { GridCell } from '@icc/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fileSetter, withinItem, type Edit } from '../../../../../editors';
import { useRecorder, useUpload } from '../../../../../ui/media';

/** Records cells one after another on one microphone. Each take uploads while the next is spoken. */
export function useGridRecorder(cells: GridCell[], edit: Edit<GridCell[]>) {
  const { t } = useTranslation('lesson');
  const recorder = useRecorder();
  const { start: upload, uploads } = useUpload('lessonAudio', t('blocks.soundGrid'));
  const [queue, setQueue] = useState<string[]>([]);

  function record(ids: string[]) {
    const [id] = ids;
    setQueue(ids);
    if (id) recorder.start((take) => upload(take, id, fileSetter(withinItem(edit, id), 'audio')));
    else recorder.stop();
  }

  const silent = cells.filter((cell) => !cell.audio);
  return {
    recorder,
    uploads,
    silentCount: silent.length,
    current: recorder.recording ? cells.find(({ id }) => id === queue[0]) : undefined,
    isLast: queue.length === 1,
    /** Takes the cells that have no sound yet, or else all of them again. */
    begin: () => record((silent.length > 0 ? silent : cells).map(({ id }) => id)),
    next: () => record(queue.slice(1)),
  };
}

export type GridRecorder = ReturnType<typeof useGridRecorder>;

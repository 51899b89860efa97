import { useCallbackRef, useForceUpdate } from '@mantine/hooks';
import { CheckCheck } from 'lucide-react';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState, notifyError, notifyFailure } from '../../../ui';
import { useDesk } from '../../desk/desk-provider';
import { useKeys } from '../keys';
import { LoadAhead, OpenEntry } from './entries';
import type { QueueFilters } from './filters';
import { UndoButton } from './undo-button';
import { UpNext } from './up-next';
import { useQueue } from './use-queue';

const LOADED_AHEAD = 2;

export function Queue({ filters }: { filters: QueueFilters }) {
  const { t } = useTranslation('review');
  const desk = useDesk();
  const { query, readyItem, current, ahead, open, skip } = useQueue(filters);
  const [isUnderWay, setUnderWay] = useState(false);
  const redraw = useForceUpdate();
  const soon = useDeferredValue(ahead).slice(0, LOADED_AHEAD);

  const undo = useCallback(
    () => void desk.undo().then((entry) => entry && open(entry), notifyError),
    [desk, open],
  );
  useKeys({ KeyU: undo, KeyN: ahead.length > 0 ? skip : undefined });

  const goOn = useCallbackRef(async (stored: Promise<void>) => {
    // The next answer needn't wait for the disk, but "All caught up" must.
    if (!ahead[0]) await stored;
    stored.catch(() => {
      notifyFailure(t('unsent.notStored', { name: current?.studentName }));
      redraw();
    });
    window.scrollTo({ top: 0 });
    // Left to React's scheduler, it would wait for a frame that still shows the last student.
    flushSync(() => {
      setUnderWay(true);
      open(ahead[0]);
    });
  });

  const undoButton = useMemo(() => <UndoButton onUndo={undo} />, [undo]);

  if (!current) {
    if (query.isError)
      return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    if (query.isPending || query.hasNextPage) return <LoadingState />;
    return (
      <EmptyState icon={CheckCheck} title={t('empty')} message={t('emptyHelp')}>
        {undoButton}
      </EmptyState>
    );
  }

  return (
    <>
      <UpNext entries={ahead} onOpen={open} onSkip={skip} />
      <OpenEntry
        entry={current}
        ready={readyItem(current)}
        playsAtOnce={isUnderWay}
        onGiven={goOn}
        extraAction={undoButton}
      />
      {soon.map((entry) => (
        <LoadAhead key={entry.attemptId} entry={entry} ready={readyItem(entry)} />
      ))}
    </>
  );
}

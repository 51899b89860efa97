import { CheckCheck } from 'lucide-react';
import { useCallback, useMemo, useState } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState, notifyError } from '../../../ui';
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

  const undo = useCallback(
    () => void desk.undo().then((entry) => entry && open(entry), notifyError),
    [desk, open],
  );
  useKeys({ KeyU: undo, KeyN: ahead.length > 0 ? skip : undefined });

  const goOn = useCallback(() => {
    // Left to React's scheduler, it would wait for a frame that still shows the last student.
    flushSync(() => {
      setUnderWay(true);
      open(undefined);
    });
    window.scrollTo({ top: 0 });
  }, [open]);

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
        onSent={goOn}
        extraAction={undoButton}
      />
      {ahead.slice(0, LOADED_AHEAD).map((entry) => (
        <LoadAhead key={entry.attemptId} entry={entry} ready={readyItem(entry)} />
      ))}
    </>
  );
}

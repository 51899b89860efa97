import type { QueueEntry, ReviewItem } from '@icc/api';
import { recordingsIn } from '@icc/domain';
import { useQuery } from '@tanstack/react-query';
import { CheckCheck } from 'lucide-react';
import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueries } from '../../../platform';
import { EmptyState, ErrorState, Loaded, LoadingState, notifyError } from '../../../ui';
import { useDesk } from '../../desk/desk-provider';
import { useKeys } from '../keys';
import { Marker, type MarkerProps } from '../marker/marker';
import { useRecordingFile } from '../marker/use-recording-file';
import type { QueueFilters } from './filters';
import { UndoButton } from './undo-button';
import { UpNext } from './up-next';
import { useQueue } from './use-queue';

const LOADED_AHEAD = 2;

interface EntryProps {
  entry: QueueEntry;
  /** The queue's own copy, which spares a request. */
  ready: ReviewItem | undefined;
}

const useItem = ({ entry: { attemptId }, ready }: EntryProps) =>
  useQuery(
    useQueries().review.reviewItem.queryOptions({
      input: { attemptId },
      enabled: !ready,
      initialData: ready && { item: ready },
      select: ({ item }) => ready ?? item,
    }),
  );

function LoadAhead(props: EntryProps) {
  useRecordingFile(recordingsIn(useItem(props).data?.attempt.answer ?? null)[0] ?? null);
  return null;
}

type OpenEntryProps = EntryProps & Omit<MarkerProps, 'item'>;

/** The queue draws again at each step of a mark's way to the server, and the marker need not. */
const OpenEntry = memo(function OpenEntry({ entry, ready, ...marker }: OpenEntryProps) {
  return (
    <Loaded query={useItem({ entry, ready })}>
      {(item) => <Marker key={`${item.attempt.id}:${item.attempt.take}`} item={item} {...marker} />}
    </Loaded>
  );
});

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
    setUnderWay(true);
    open(undefined);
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

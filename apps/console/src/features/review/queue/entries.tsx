import type { QueueEntry, ReviewItem } from '@icc/api';
import { recordingsIn } from '@icc/domain';
import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { useQueries } from '../../../platform';
import { Loaded } from '../../../ui';
import { Marker, type MarkerProps } from '../marker/marker';
import { useRecordingFile } from '../marker/use-recording-file';

// The queue draws again at each step of a mark's way to the server, and its entries need not.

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

export const LoadAhead = memo(function LoadAhead(props: EntryProps) {
  useRecordingFile(recordingsIn(useItem(props).data?.attempt.answer ?? null)[0]);
  return null;
});

/** A fresh copy of the queue most often holds the same answer. */
const SteadyMarker = memo(function SteadyMarker(props: MarkerProps) {
  return <Marker {...props} />;
});

type OpenEntryProps = EntryProps & Omit<MarkerProps, 'item'>;

export const OpenEntry = memo(function OpenEntry({ entry, ready, ...marker }: OpenEntryProps) {
  const query = useItem({ entry, ready });
  return <Loaded query={query}>{(item) => <SteadyMarker item={item} {...marker} />}</Loaded>;
});

import type { AyaRange, Passage } from '@icc/domain';
import { useMutation } from '@tanstack/react-query';
import { useQueries } from '../../platform';
import { notifyError } from '../../ui';
import { RangeSelect } from './range-select';

interface RangePickerProps {
  range: AyaRange | undefined;
  onPick: (passage: Passage) => void;
}

/** Also fetches the text of the chosen ayat. */
export function RangePicker({ range, onPick }: RangePickerProps) {
  // The scope runs picks one after another, so the last one made is the one that stays.
  const { mutate, isPending, variables } = useMutation(
    useQueries().quran.passage.mutationOptions({
      scope: { id: 'passage' },
      onSuccess: ({ passage }) => onPick(passage),
      onError: notifyError,
    }),
  );
  return <RangeSelect range={isPending ? variables : range} isBusy={isPending} onChange={mutate} />;
}

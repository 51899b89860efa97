import { asSent, dateIn, isSamePortion, type Portion } from '@icc/domain';
import { useCachedQuery, usePendingWork, useStudent, type PendingWrite } from '../../offline';
import { homeRead } from '../classes/membership';
import { useNow } from '../work/sitting/use-now';
import { useBegun } from './begun';

export interface ShownPortion extends Portion {
  unsent: PendingWrite[];
}

export const pathOf = (classId: string, { date, kind }: Portion) =>
  `/classes/${classId}/hifz/${date}/${kind}` as const;

/** A class's portions as Home last gave them, with what is half recorded or unsent laid over them. */
export function usePortions(classId: string) {
  const read = useCachedQuery(homeRead(useStudent()));
  const pending = usePendingWork();
  const now = useNow(30_000);
  const hifz = read.data?.classes.find(({ id }) => id === classId)?.hifz;

  const begun = Object.values(useBegun().values).flatMap((each) =>
    each?.classId === classId ? each.portion : [],
  );
  const given = (hifz?.portions ?? []).map((portion) => ({
    ...(begun.find((each) => isSamePortion(each, portion)) ?? portion),
    rating: portion.rating,
  }));

  const dropped = begun.filter((portion) => !given.some((each) => isSamePortion(each, portion)));

  const portions = [...given, ...dropped].map((portion): ShownPortion => {
    const unsent = pending.filter(
      ({ type, payload }) =>
        type === 'submitPortion' && payload.classId === classId && isSamePortion(payload, portion),
    );
    return { ...(unsent.length > 0 ? asSent(portion) : portion), unsent };
  });
  return { read, portions, today: dateIn(hifz?.timeZone ?? 'UTC', now) };
}

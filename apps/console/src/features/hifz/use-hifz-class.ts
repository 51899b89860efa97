import type { Outputs } from '@icc/api';
import { useQuery } from '@tanstack/react-query';
import { useQueries } from '../../platform';

export type HifzClass = Outputs['hifz']['hifzClass'];

export const useHifzClass = (classId: string) =>
  useQuery(useQueries().hifz.hifzClass.queryOptions({ input: { classId } }));

import { quote, type Portion } from '@icc/domain';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../platform';

/** Each juz is fetched once, and then stays for as long as the console is open. */
export function useFetchJuz() {
  const { queries, queryClient } = useServices();
  return async (juz: number) => {
    const options = queries.hifz.juzText.queryOptions({ input: { juz: String(juz) } });
    const reply = await queryClient.fetchQuery({
      ...options,
      staleTime: 'static',
      gcTime: Infinity,
    });
    return reply.passages;
  };
}

export function usePortionText({ ranges, juz }: Portion) {
  const fetchJuz = useFetchJuz();
  return useQuery({
    queryKey: ['portion-text', ranges],
    queryFn: async () => quote(ranges, (await Promise.all(juz.map(fetchJuz))).flat()),
    staleTime: 'static',
  });
}

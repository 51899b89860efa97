import { useSearchParams } from 'react-router';

/** Props for `Tabs` that keep the open one in the address, so that it can be linked to. */
export function useTab<Name extends string>(first: Name, second: Name) {
  const [params, setParams] = useSearchParams();
  return {
    value: params.get('tab') === second ? second : first,
    onChange: (tab: string | null) =>
      setParams(tab === second ? { tab } : {}, { replace: true, preventScrollReset: true }),
    keepMounted: false,
  };
}

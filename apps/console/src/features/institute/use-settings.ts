import { nameSchema } from '@icc/api';
import { useInstitute, useServices, type Institute } from '../../platform';
import { useAutosave } from '../../ui';

export type Settings = Pick<Institute, 'name' | 'timeZone' | 'brand' | 'logo'>;

const versioned = ({ version, name, timeZone, brand, logo }: Institute) => ({
  version,
  value: { name, timeZone, brand, logo },
});

export function useSettings() {
  const { client, queries, queryClient } = useServices();
  const institute = useInstitute();

  return useAutosave<Settings>({
    key: `institute:${institute.id}`,
    stored: versioned(institute),
    isValid: ({ name }) => nameSchema.isValidSync(name),
    save: (settings, versions) => client.api.institute.saveInstitute({ ...settings, ...versions }),
    load: async () => versioned(await client.api.institute.institute()),
    onSaved: ({ version, value }) =>
      queryClient.setQueryData(
        queries.institute.workplace.queryKey(),
        (read) => read && { ...read, institute: { ...read.institute, ...value, version } },
      ),
  });
}

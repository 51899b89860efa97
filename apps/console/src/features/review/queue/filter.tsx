import { Select } from '@mantine/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { shallow } from 'zustand/shallow';

interface FilterProps {
  name: 'classId' | 'homeworkId' | 'kind';
  value: string;
  labels: Map<string, string>;
}

/** The choices are worked out again after every mark, and seldom differ. */
const isSame = (a: FilterProps, b: FilterProps) =>
  a.name === b.name && a.value === b.value && shallow(a.labels, b.labels);

export const Filter = memo(function Filter({ name, value, labels }: FilterProps) {
  const { t } = useTranslation('review');
  const [search, setSearch] = useSearchParams();

  function choose(chosen: string | null) {
    const next = new URLSearchParams(search);
    if (chosen) next.set(name, chosen);
    else next.delete(name);
    setSearch(next, { replace: true });
  }

  return (
    <Select
      aria-label={t(`filters.label.${name}`)}
      flex="1 1 9rem"
      w="13rem"
      styles={{ input: { textOverflow: 'ellipsis' } }}
      data={[...labels].map(([id, label]) => ({ value: id, label }))}
      value={value}
      onChange={choose}
    />
  );
}, isSame);

import { Select } from '@mantine/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, onChange }: TimeZoneFieldProps) {
  const { t } = useTranslation('institute');
  const zones = useMemo(() => {
    const here = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    const names = new Set([value, here, 'UTC', ...Intl.supportedValuesOf('timeZone')]);
    return [...names].map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));
  }, [value]);

  return (
    <Select
      label={t('theme.timeZone')}
      searchable
      nothingFoundMessage={t('theme.noTimeZone')}
      comboboxProps={{ keepMounted: false }}
      data={zones}
      value={value}
      onFocus={({ target }) => target.select()}
      onChange={(zone) => zone && onChange(zone)}
    />
  );
}

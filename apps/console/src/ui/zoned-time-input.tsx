import { TextInput, type TextInputProps } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n';
import { useInstitute } from '../platform';
import { instantOf, wallTimeOf } from '@icc/domain/wall-time';

const RANGE = { min: '2000-01-02T00:00', max: '2099-12-31T23:59' };

interface ZonedTimeInputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  /** An ISO instant; null while the field is empty or half typed. */
  value: string | null;
  onChange: (value: string | null) => void;
}

/** A date and time by the institute's clocks, wherever the browser is. */
export function ZonedTimeInput({ value, onChange, onBlur, ...field }: ZonedTimeInputProps) {
  const { t } = useTranslation();
  const { timeZone } = useInstitute();
  const zone = new Intl.DateTimeFormat(useLanguage(), { timeZone, timeZoneName: 'longGeneric' })
    .formatToParts()
    .find(({ type }) => type === 'timeZoneName')?.value;
  // A year passes through 0002 and 0020 on its way to 2027.
  const [typed, setTyped] = useState<string>();

  return (
    <TextInput
      type="datetime-local"
      description={t('instituteTime', { zone })}
      {...RANGE}
      {...field}
      value={typed ?? (value ? wallTimeOf(value, timeZone) : '')}
      onChange={({ target }) => {
        const isWhole = target.value >= RANGE.min && target.value <= RANGE.max;
        setTyped(target.value);
        onChange(isWhole ? instantOf(target.value, timeZone) : null);
      }}
      onBlur={(event) => {
        setTyped(undefined);
        onBlur?.(event);
      }}
    />
  );
}

import { ColorInput } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface ColourFieldProps {
  label: string;
  description: string;
  value: string;
  onChange: (colour: string) => void;
}

/** Reports whole colours only. Half a code stays in the field until the teacher leaves it. */
export function ColourField({ value, onChange, ...field }: ColourFieldProps) {
  const { t } = useTranslation('institute');
  const [unfinished, setUnfinished] = useState<string>();

  function change(typed: string) {
    const digits = /^#?([\da-f]{6})$/.exec(typed.trim().toLowerCase())?.[1];
    setUnfinished(digits ? undefined : typed);
    if (digits) onChange(`#${digits}`);
  }

  return (
    <ColorInput
      value={unfinished ?? value}
      onChange={change}
      onBlur={() => setUnfinished(undefined)}
      fixOnBlur={false}
      styles={{ input: { unicodeBidi: 'plaintext' } }}
      eyeDropperButtonProps={{ 'aria-label': t('theme.eyeDropper') }}
      {...field}
    />
  );
}

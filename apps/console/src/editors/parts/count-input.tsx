import { NumberInput } from '@mantine/core';
import { clamp } from '@mantine/hooks';
import { useState } from 'react';

interface CountInputProps {
  label: string;
  min: number;
  max: number;
  value: number;
  onChange: (value: number) => void;
}

/** A whole number. The field may be empty while it is retyped, but only a valid count leaves it. */
export function CountInput({ value, onChange, ...field }: CountInputProps) {
  const [isEmpty, setIsEmpty] = useState(false);
  return (
    <NumberInput
      w="7rem"
      allowDecimal={false}
      allowNegative={false}
      clampBehavior="strict"
      value={isEmpty ? '' : value}
      onChange={(typed) => {
        setIsEmpty(typed === '');
        const count = clamp(Number(typed), field.min, field.max);
        if (typed !== '' && count !== value) onChange(count);
      }}
      onBlur={() => setIsEmpty(false)}
      {...field}
    />
  );
}

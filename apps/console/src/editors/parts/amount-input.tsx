import { LIMITS, readNumber } from '@icc/domain';
import { TextInput, type TextInputProps } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface AmountInputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  value: number | null;
  onChange: (value: number | null) => void;
}

const IN_FULL = new Intl.NumberFormat('en', { useGrouping: false, maximumFractionDigits: 20 });

function amountOf(typed: string): number | null {
  const reading = readNumber(typed);
  return reading.status === 'number' ? reading.value.valueOf() : null;
}

/** Reads a number as a student's is read: in any set of digits, with any decimal sign. */
export function AmountInput({ value, onChange, ...field }: AmountInputProps) {
  const { t } = useTranslation('editors');
  const [typed, setTyped] = useState('');
  const stored = value === null ? '' : IN_FULL.format(value);
  // What was typed stays as it is, until undo gives the field another value.
  const text = (amountOf(typed) ?? 0) === (value ?? 0) && typed !== '' ? typed : stored;
  const { status } = readNumber(text);

  return (
    <TextInput
      maxLength={LIMITS.tile}
      value={text}
      error={(status === 'ambiguous' || status === 'invalid') && t(`numeric.${status}`)}
      onChange={({ target }) => {
        setTyped(target.value);
        onChange(amountOf(target.value));
      }}
      {...field}
    />
  );
}

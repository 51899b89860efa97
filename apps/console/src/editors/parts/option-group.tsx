import { Group, Radio } from '@mantine/core';

interface OptionGroupProps<T extends string> {
  label: string;
  options: readonly T[];
  nameOf: (option: T) => string;
  value: T | null;
  onChange: (option: T) => void;
}

export function OptionGroup<T extends string>({ options, nameOf, ...group }: OptionGroupProps<T>) {
  return (
    <Radio.Group<T> {...group}>
      <Group mt="xs" gap="sm" style={{ columnGap: 24 }}>
        {options.map((option) => (
          <Radio key={option} value={option} label={nameOf(option)} />
        ))}
      </Group>
    </Radio.Group>
  );
}

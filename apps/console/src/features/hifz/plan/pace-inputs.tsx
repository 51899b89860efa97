import { dateOf, LIMITS, LINES_PER_PAGE, weekdayOf } from '@icc/domain';
import { Button, Group, Input, NativeSelect } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useWording } from '../use-wording';

interface InputProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

const NEW_LINES = [1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 23, 30, 45, 60, LIMITS.newLines];
const REVISION_PAGES = Array.from({ length: LIMITS.revisionPages }, (_, place) => place + 1);
/** A Monday, and the six days after it. */
const A_WEEK = [4, 5, 6, 7, 8, 9, 10];

export function NewLinesInput({ value, onChange }: InputProps<number>) {
  const { t } = useTranslation('hifz');
  const { amount } = useWording();
  return (
    <NativeSelect
      label={t('plan.newLines')}
      flex="1 1 12rem"
      data={[...new Set([0, ...NEW_LINES, value])].map((lines) => ({
        value: String(lines),
        label: lines > 0 ? amount(lines) : t('plan.revisionOnly'),
      }))}
      value={value}
      onChange={({ currentTarget }) => onChange(Number(currentTarget.value))}
    />
  );
}

export function RevisionInput({ value, onChange }: InputProps<number>) {
  const { t } = useTranslation('hifz');
  const { amount } = useWording();
  return (
    <NativeSelect
      label={t('plan.revisionPages')}
      flex="1 1 12rem"
      data={REVISION_PAGES.map((pages) => ({
        value: String(pages),
        label: amount(pages * LINES_PER_PAGE),
      }))}
      value={value}
      onChange={({ currentTarget }) => onChange(Number(currentTarget.value))}
    />
  );
}

/** The last day can't be turned off. */
export function WeekdaysInput({ value, onChange }: InputProps<number[]>) {
  const { t } = useTranslation('hifz');
  const wording = useWording();
  function toggle(weekday: number) {
    if (!value.includes(weekday)) onChange([...value, weekday]);
    else if (value.length > 1) onChange(value.filter((each) => each !== weekday));
  }
  return (
    <Input.Wrapper label={t('plan.weekdays')} labelElement="div">
      <Group role="group" aria-label={t('plan.weekdays')} gap={6}>
        {A_WEEK.map((day) => (
          <Button
            key={day}
            variant={value.includes(weekdayOf(day)) ? 'filled' : 'default'}
            aria-pressed={value.includes(weekdayOf(day))}
            px="sm"
            onClick={() => toggle(weekdayOf(day))}
          >
            {wording.day(dateOf(day), { weekday: 'short' })}
          </Button>
        ))}
      </Group>
    </Input.Wrapper>
  );
}

import type { SessionPlan } from '@icc/api';
import { LIMITS } from '@icc/domain';
import { Group, NativeSelect } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { SessionFields, type SessionFieldsProps } from '../session-fields';

const USUAL_MINUTES = [15, 20, 30, 45, 60, 75, 90, 120, 180];
const WEEKS = Array.from({ length: LIMITS.liveWeeks }, (_, index) => index + 1);

export function PlanEditor(props: SessionFieldsProps<SessionPlan>) {
  const { t } = useTranslation('live');
  const { value, onChange } = props;
  const lengths = [...new Set([...USUAL_MINUTES, value.minutes])].sort((a, b) => a - b);

  return (
    <>
      <SessionFields {...props} />
      <Group align="start">
        <NativeSelect
          label={t('plan.length')}
          flex="1 1 7rem"
          data={lengths.map((count) => ({ value: String(count), label: t('minutes', { count }) }))}
          value={value.minutes}
          onChange={({ target }) => onChange({ ...value, minutes: Number(target.value) })}
        />
        <NativeSelect
          label={t('plan.repeat')}
          flex="2 1 11rem"
          data={WEEKS.map((count) => ({
            value: String(count),
            label: count === 1 ? t('plan.once') : t('plan.weekly', { count }),
          }))}
          value={value.weeks}
          onChange={({ target }) => onChange({ ...value, weeks: Number(target.value) })}
        />
      </Group>
    </>
  );
}

import { LIMITS } from '@icc/domain';
import { Group, NativeSelect, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { CountInput, setter, within } from '../../../../editors';
import { isLesson, narrowed } from '../draft/draft';
import { useDraft } from '../draft/draft-provider';

const USUAL_MINUTES = [
  1,
  2,
  3,
  5,
  10,
  15,
  20,
  25,
  30,
  40,
  45,
  60,
  90,
  120,
  180,
  LIMITS.testMinutes,
];

export function TestSettings() {
  const { t } = useTranslation('lesson');
  const test = useDraft(({ draft }) => isLesson(draft) && draft.test);
  const hasQuestions = useDraft(({ draft }) => draft.exercises.some(({ isTest }) => isTest));
  const total = useDraft(({ draft }) =>
    draft.exercises.reduce((sum, { isTest, points }) => sum + (isTest ? points : 0), 0),
  );
  const editDraft = useDraft((state) => state.edit);
  if (!test || !hasQuestions) return null;

  const { tries, minutes } = test;
  const edit = within(narrowed(editDraft, isLesson), 'test');
  const lengths = [...new Set(USUAL_MINUTES.concat(minutes ?? []))].sort((a, b) => a - b);

  return (
    <Group gap="sm" align="end" w="100%">
      <CountInput
        label={t('test.tries')}
        min={1}
        max={LIMITS.tries}
        value={tries}
        onChange={setter(edit, 'tries')}
      />
      <NativeSelect
        label={t('test.limit')}
        data={[
          { value: '', label: t('test.untimed') },
          ...lengths.map((count) => ({
            value: String(count),
            label: t('test.minutes', { count }),
          })),
        ]}
        value={minutes ?? ''}
        onChange={({ target }) => setter(edit, 'minutes')(Number(target.value) || null)}
      />
      <Text size="sm" c="dimmed" ms="auto" pb={6}>
        {t('test.total', { points: t('points', { count: total }) })}
      </Text>
    </Group>
  );
}

import { isAutoMarked, LIMITS, type Exercise } from '@icc/domain';
import { Checkbox, Divider, Group, Stack, Text } from '@mantine/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { setter, type Edit } from './edit';
import { CountInput } from './parts/count-input';

interface SettingsProps extends Required<Pick<Exercise, 'kind' | 'points' | 'isQuran'>> {
  edit: Edit<Exercise>;
}

export const ExerciseSettings = memo(function ExerciseSettings(props: SettingsProps) {
  const { kind, points, isQuran, edit } = props;
  const { t } = useTranslation('editors');
  return (
    <>
      <Divider />
      <Group align="end" justify="space-between">
        <Stack gap="xs" flex="1 1 10rem" pb="xs">
          <Text size="sm" c="dimmed">
            {t(isAutoMarked(kind) ? 'markedByApp' : 'markedByYou')}
          </Text>
          <Checkbox
            label={t('isQuran')}
            checked={isQuran}
            onChange={({ target }) => setter(edit, 'isQuran')(target.checked)}
          />
        </Stack>
        <CountInput
          label={t('points')}
          min={0}
          max={LIMITS.points}
          value={points}
          onChange={setter(edit, 'points')}
        />
      </Group>
    </>
  );
});

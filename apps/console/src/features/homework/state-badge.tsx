import type { DraftState } from '@icc/api';
import { Badge } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { LESSON_STATES } from '../courses/lesson-states';

export function StateBadge({ state }: { state: DraftState }) {
  const { t } = useTranslation('homework');
  return <Badge color={LESSON_STATES[state].colour}>{t(`state.${state}`)}</Badge>;
}

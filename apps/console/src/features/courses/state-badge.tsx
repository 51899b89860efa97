import type { DraftState } from '@icc/api';
import { Badge } from '@mantine/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

const COLOURS = { draft: 'gray', changed: 'awaiting', published: 'primary' };

/** Whether students see a lesson or a homework as it is now written. */
export const StateBadge = memo(function StateBadge({ state }: { state: DraftState }) {
  const { t } = useTranslation('courses');
  return <Badge color={COLOURS[state]}>{t(`lessons.state.${state}`)}</Badge>;
});

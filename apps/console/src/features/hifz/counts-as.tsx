import type { WorkSource } from '@icc/api';
import { PORTION_KINDS, ratingOf } from '@icc/domain';
import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

/** What a mark on a recorded portion does to the student's record. */
export function CountsAs({ sourceType, grade }: { sourceType: WorkSource['type']; grade: number }) {
  const { t } = useTranslation('hifz');
  if (!PORTION_KINDS.some((kind) => kind === sourceType)) return null;
  const rating = ratingOf(grade);
  const declares = sourceType === 'sabaq' && rating !== 'repeat';
  return (
    <Text size="sm" c="dimmed" ta="center">
      {t(declares ? 'countsAsMemorised' : 'countsAs', { rating: t(`rating.${rating}`) })}
    </Text>
  );
}

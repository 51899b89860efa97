import { ActionIcon, Group, Slider, Text } from '@mantine/core';
import { Minus, Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useKeys } from '../keys';

function stepFor(points: number) {
  if (points > 5) return 1;
  return points > 1 ? 0.5 : 0.25;
}

interface GradePickerProps {
  grade: number;
  points: number;
  onChange: (grade: number) => void;
}

export function GradePicker({ grade, points, onChange }: GradePickerProps) {
  const { t } = useTranslation('review');
  const step = stepFor(points);
  // To the next whole step, since an automatic mark may lie between two.
  const raise = () => onChange(Math.min((Math.floor(grade / step) + 1) * step, points));
  const lower = () => onChange(Math.max((Math.ceil(grade / step) - 1) * step, 0));
  useKeys({ ArrowUp: raise, ArrowDown: lower });

  const round = { variant: 'default', size: 44, radius: 'xl' };
  return (
    <>
      <Group justify="space-between" wrap="nowrap">
        <ActionIcon {...round} aria-label={t('lower')} onClick={lower}>
          <Minus size={18} />
        </ActionIcon>
        <Text role="status" fz={28} fw={700} ff="heading">
          {t('outOf', { grade, points })}
        </Text>
        <ActionIcon {...round} aria-label={t('raise')} onClick={raise}>
          <Plus size={18} />
        </ActionIcon>
      </Group>
      <Slider
        label={null}
        thumbLabel={t('mark')}
        max={points}
        step={step}
        value={grade}
        onChange={onChange}
      />
    </>
  );
}

import { Button, Group } from '@mantine/core';
import { Repeat } from 'lucide-react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { KeyCap, KeyLegend, useKeys } from '../keys';

const SPEEDS = [1, 1.25, 1.5, 2, 0.75];

/** They carry over from one student to the next. */
export const useHabits = create(() => ({ speed: 1, isLooping: false }));

export const ListeningHabits = memo(function ListeningHabits() {
  const { t } = useTranslation(['review', 'media']);
  const { speed, isLooping } = useHabits();
  const nextSpeed = () => useHabits.setState({ speed: SPEEDS[SPEEDS.indexOf(speed) + 1] ?? 1 });
  const toggleLoop = () => useHabits.setState({ isLooping: !isLooping });
  useKeys({ KeyS: nextSpeed, KeyL: toggleLoop });

  return (
    <>
      <Group flex={1} px="xs">
        <KeyLegend
          keys={[
            [t('keys.space'), t('media:player.play')],
            ['← →', t('keys.seek')],
          ]}
        />
      </Group>
      <Button
        variant="subtle"
        color="gray"
        px="xs"
        aria-label={t('speed', { speed })}
        rightSection={<KeyCap>S</KeyCap>}
        onClick={nextSpeed}
      >
        <bdi dir="ltr">{speed}×</bdi>
      </Button>
      <Button
        {...(isLooping ? { variant: 'light' } : { variant: 'subtle', color: 'gray' })}
        px="xs"
        aria-pressed={isLooping}
        leftSection={<Repeat size={16} />}
        rightSection={<KeyCap>L</KeyCap>}
        onClick={toggleLoop}
      >
        {t('loop')}
      </Button>
    </>
  );
});

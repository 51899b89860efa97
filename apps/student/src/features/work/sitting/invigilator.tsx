import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../../../ui';
import { useLoadWork, useWorkInHand } from '../work-in-hand';
import { isOver, timeLeft, type Sitting } from './sitting';
import { useHandIn } from './use-hand-in';
import { useNow } from './use-now';

function Watch({ sitting }: { sitting: Sitting }) {
  const { t } = useTranslation('work');
  const { mutate, isIdle } = useHandIn();
  const now = useNow();
  const isDue = isIdle && isOver(sitting, now);
  const isOutOfTime = timeLeft(sitting, now) === 0;

  useEffect(() => {
    if (isDue) mutate(sitting);
  }, [isDue, mutate, sitting]);

  useEffect(() => {
    if (isOutOfTime) showToast(t('test.timeUp'), 'awaiting');
  }, [isOutOfTime, t]);

  return null;
}

/** Hands in each test whose time is up, on any screen, and also when it ran out with the app shut. */
export function Invigilator() {
  useLoadWork();
  const open = useStore(useWorkInHand().sittings.state, ({ values }) => values);
  return Object.values(open).map(
    (sitting) => sitting && <Watch key={sitting.id} sitting={sitting} />,
  );
}

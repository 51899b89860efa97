import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { clockLag, steadyNow } from '../../../device/steady-clock';
import { showToast } from '../../../ui';
import { useLoadWork, useWorkInHand } from '../work-in-hand';
import { isOver, ownerOf, type Sitting } from './sitting';
import { retimed, timeLeft } from './timing';
import { useHandIn } from './use-hand-in';
import { useNow } from './use-now';

function Watch({ sitting }: { sitting: Sitting }) {
  const { t } = useTranslation('work');
  const { mutate, isIdle } = useHandIn();
  const { sittings } = useWorkInHand();
  const now = useNow(1_000, steadyNow);
  const lag = useStore(clockLag);
  const isDue = isIdle && isOver(sitting, now);
  const isOutOfTime = timeLeft(sitting, now) === 0;

  useEffect(() => {
    const corrected = retimed(sitting, lag);
    // It may have been handed in since this was drawn.
    const isCurrent = sittings.get(ownerOf(sitting)) === sitting && !sitting.isClosed;
    if (corrected && isCurrent) void sittings.set(ownerOf(sitting), corrected);
  }, [sittings, sitting, lag]);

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

import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { steadyNow } from '../../../device/steady-clock';
import { Badge, useAnnouncement } from '../../../ui';
import { clockTime } from '../../../ui/media';
import type { Sitting } from './sitting';
import { timeLeft } from './timing';
import { useNow } from './use-now';

const WARNING_MS = 60_000;

export function Countdown({ sitting }: { sitting: Sitting }) {
  const { t } = useTranslation('work');
  const left = timeLeft(sitting, useNow(1_000, steadyNow));
  const isEnding = left <= WARNING_MS;
  useAnnouncement(isEnding ? t('test.lastMinute') : undefined);

  return (
    <Badge
      accessible
      role="timer"
      aria-label={t('test.timeLeft', { time: clockTime(left) })}
      icon={Timer}
      tone={isEnding ? 'awaiting' : 'muted'}
      label={clockTime(left)}
    />
  );
}

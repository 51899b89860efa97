import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Badge, useAnnouncement } from '../../../ui';
import { clockTime } from '../../../ui/media';
import { timeLeft, type Sitting } from './sitting';
import { useNow } from './use-now';

const WARNING_MS = 60_000;

export function Countdown({ sitting }: { sitting: Sitting }) {
  const { t } = useTranslation('work');
  const left = timeLeft(sitting, useNow());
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

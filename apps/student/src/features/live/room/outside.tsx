import type { Exit } from '@icc/live';
import Check from 'lucide-react-native/icons/check';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, useAnnouncement } from '../../../ui';
import { leaveRoom } from './leave-room';

const EXITS = {
  lost: { icon: WifiOff, again: 'rejoin' },
  elsewhere: { icon: Smartphone, again: 'rejoin' },
  notOpen: { icon: DoorClosed, again: 'common:tryAgain' },
  removed: { icon: DoorClosed, again: null },
  ended: { icon: Check, again: null },
} as const;

export function Outside({ why, onRejoin }: { why: Exit; onRejoin: () => void }) {
  const { t } = useTranslation(['live', 'common']);
  const { icon, again } = EXITS[why];
  const title = t(`exit.${why}.title`);
  useAnnouncement(title);

  return (
    <Screen>
      <EmptyState icon={icon} title={title} message={t(`exit.${why}.message`)}>
        {again && <Button label={t(again)} onPress={onRejoin} />}
        <Button
          variant={again ? 'plain' : 'filled'}
          label={t('common:notFound.goHome')}
          onPress={leaveRoom}
        />
      </EmptyState>
    </Screen>
  );
}

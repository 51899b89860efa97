import type { Room } from '@icc/live';
import { SPACE } from '@icc/theme';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import Radio from 'lucide-react-native/icons/radio';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Badge, IconButton, useAnnouncement } from '../../../ui';
import { leaveRoom } from './leave-room';
import { useFullScreen } from './use-full-screen';

const STATUSES = {
  joining: { icon: Wifi, tone: 'muted' },
  reconnecting: { icon: WifiOff, tone: 'awaiting' },
  classmateSpeaking: { icon: Volume2, tone: 'primary' },
  live: { icon: Radio, tone: 'primary' },
} as const;

export function StageBar({ room, isWide }: { room: Room; isWide: boolean }) {
  const { t } = useTranslation('live');
  const fullScreen = useFullScreen();
  const status = useStore(room.store, ({ phase, snapshot }) => {
    if (phase === 'joining' || phase === 'reconnecting') return phase;
    return snapshot?.feeds.some(({ source }) => source === 'voice') ? 'classmateSpeaking' : 'live';
  });
  const label = t(`status.${status}`);
  useAnnouncement(label);

  return (
    <View style={styles.bar}>
      {isWide && <IconButton variant="tinted" icon={X} label={t('leave')} onPress={leaveRoom} />}
      <Badge role="status" label={label} {...STATUSES[status]} style={styles.status} />
      <IconButton
        variant="tinted"
        icon={fullScreen.isOn ? Minimize : Maximize}
        label={t(fullScreen.isOn ? 'leaveFullScreen' : 'fullScreen')}
        onPress={fullScreen.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  status: { flex: 1 },
});

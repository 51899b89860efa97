import type { Room } from '@icc/live';
import Hand from 'lucide-react-native/icons/hand';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiLow from 'lucide-react-native/icons/wifi-low';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { openSettings } from '../../../device/settings';
import { Button, Notice } from '../../../ui';

/** The one thing that the student most needs to know or do now. */
export function RoomNotice({ room }: { room: Room }) {
  const { t } = useTranslation(['live', 'common', 'media']);
  const { call, trouble, snapshot, isSpeaking, isAudioOnly } = useStore(room.store);

  if (trouble === 'soundBlocked') {
    return <Button tone="awaiting" icon={VolumeX} label={t('turnSoundOn')} onPress={call?.retry} />;
  }
  if (trouble === 'microphoneRefused' && isSpeaking) {
    return (
      <Notice icon={MicOff} message={t(openSettings ? 'allowInSettings' : 'allowInBrowser')}>
        {openSettings && (
          <Button
            variant="outlined"
            label={t('media:recorder.openSettings')}
            onPress={() => void openSettings?.()}
          />
        )}
        <Button variant="outlined" label={t('common:tryAgain')} onPress={call?.retry} />
      </Notice>
    );
  }
  if (snapshot?.maySend.includes('voice')) {
    return <Notice tone="right" icon={Mic} message={t(isSpeaking ? 'speaking' : 'yourTurn')} />;
  }
  if (trouble === 'weakNetwork' && !isAudioOnly) {
    return <Notice tone="awaiting" icon={WifiLow} message={t('weakNetwork')} />;
  }
  if (!snapshot?.handPlace) return null;
  const count = snapshot.handPlace - 1;
  return (
    <Notice
      tone="secondary"
      icon={Hand}
      message={count ? t('handsAhead', { count }) : t('handFirst')}
    />
  );
}

import type { Room } from '@icc/live';
import { SPACE } from '@icc/theme';
import { useMutation } from '@tanstack/react-query';
import Hand from 'lucide-react-native/icons/hand';
import Headphones from 'lucide-react-native/icons/headphones';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStudent } from '../../../offline';
import { Button, IconButton, showToast } from '../../../ui';
import { RoomNotice } from './room-notice';

export function Controls({ room, sessionId }: { room: Room; sessionId: string }) {
  const { t } = useTranslation(['live', 'common']);
  const { id: studentId, client } = useStudent();
  const { phase, snapshot, isSpeaking, isAudioOnly } = useStore(room.store);
  const hand = useMutation({
    networkMode: 'always',
    mutationFn: (raised: boolean) => client.api.live.raiseHand({ studentId, sessionId, raised }),
    onError: () => showToast(t('common:didNotWork'), 'wrong'),
  });
  const isHandUp = Boolean(snapshot?.handPlace);

  function toggleAudioOnly() {
    room.choose({ isAudioOnly: !isAudioOnly });
    if (!isAudioOnly) showToast(t('audioOnlyOn'));
  }

  return (
    <View style={styles.controls}>
      <RoomNotice room={room} />
      <View style={styles.buttons}>
        {snapshot?.maySend.includes('voice') ? (
          <Button
            icon={isSpeaking ? MicOff : Mic}
            variant={isSpeaking ? 'tinted' : 'filled'}
            label={t(isSpeaking ? 'mute' : 'speak')}
            onPress={() => room.choose({ isSpeaking: !isSpeaking })}
            style={styles.main}
          />
        ) : (
          <Button
            icon={Hand}
            variant={isHandUp ? 'tinted' : 'filled'}
            label={t(isHandUp ? 'lowerHand' : 'raiseHand')}
            disabled={phase !== 'live'}
            isBusy={hand.isPending}
            onPress={() => hand.mutate(!isHandUp)}
            style={styles.main}
          />
        )}
        <IconButton
          role="switch"
          aria-checked={isAudioOnly}
          icon={Headphones}
          size={52}
          variant={isAudioOnly ? 'filled' : 'tinted'}
          label={t('audioOnly')}
          onPress={toggleAudioOnly}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  main: { flex: 1 },
});

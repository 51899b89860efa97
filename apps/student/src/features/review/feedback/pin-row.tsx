import type { AudioRef, Pin } from '@icc/domain';
import { SPACE } from '@icc/theme';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useImperativeHandle, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TappableRow, Text } from '../../../ui';
import { stopMedia } from '../../../ui/media';
import { usePinPlayback } from './use-pin-playback';

export interface PinPlayer {
  play: () => void;
}

interface PinRowProps {
  pin: Pin;
  recordings: AudioRef[];
  /** Pins share the recording, so only the one last tapped shows that it is playing. */
  isChosen: boolean;
  onChoose: () => void;
  ref: Ref<PinPlayer>;
}

export function PinRow({ pin, recordings, isChosen, onChoose, ref }: PinRowProps) {
  const { t } = useTranslation(['review', 'players']);
  const { canPlay, play, speaker } = usePinPlayback(pin, recordings);
  const { word, category, rule, text } = pin;
  const speaking = isChosen && speaker;
  useImperativeHandle(ref, () => ({ play }));

  const pinned = word && (
    <Text variant={word.sura ? 'quran' : 'arabic'} size={24} tone="wrong">
      {word.text}
    </Text>
  );
  const sound = canPlay && (
    <View style={styles.speaker}>
      <Icon icon={speaking ? AudioLines : Volume2} tone="primary" />
      {speaking && (
        <Text variant="caption" size={12} bold tone="primary" maxFontSizeMultiplier={1.2}>
          {t(`speaker.${speaking}`)}
        </Text>
      )}
    </View>
  );

  return (
    <TappableRow
      role="button"
      disabled={!canPlay}
      onPress={speaking ? () => void stopMedia() : onChoose}
      start={pinned}
      end={sound}
      style={styles.row}
    >
      <Text variant="label">
        {rule ? t(`players:tajweed.rules.${rule}`) : t(`category.${category}`)}
      </Text>
      {text !== '' && <Text size={15}>{text}</Text>}
    </TappableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.xs },
  speaker: { alignItems: 'center', minWidth: 52 },
});

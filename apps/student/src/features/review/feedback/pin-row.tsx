import type { AudioRef, Pin } from '@icc/domain';
import { SPACE } from '@icc/theme';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useImperativeHandle, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, makeStyles, Tappable, Text } from '../../../ui';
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
  const styles = useStyles();
  const { canPlay, play, speaker } = usePinPlayback(pin, recordings);
  const { word, category, rule, text } = pin;
  const speaking = isChosen && speaker;
  useImperativeHandle(ref, () => ({ play }));

  return (
    <Tappable
      disabled={!canPlay}
      onPress={speaking ? () => void stopMedia() : onChoose}
      style={styles.row}
    >
      {word && (
        <Text variant={word.sura ? 'quran' : 'arabic'} size={24} tone="wrong">
          {word.text}
        </Text>
      )}
      <View style={styles.words}>
        <Text variant="label">
          {rule ? t(`players:tajweed.rules.${rule}`) : t(`category.${category}`)}
        </Text>
        {text !== '' && <Text size={15}>{text}</Text>}
      </View>
      {canPlay && (
        <View style={styles.speaker}>
          <Icon icon={speaking ? AudioLines : Volume2} tone="primary" />
          {speaking && (
            <Text variant="caption" size={12} bold tone="primary">
              {t(`speaker.${speaking}`)}
            </Text>
          )}
        </View>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  words: { flex: 1 },
  speaker: { alignItems: 'center', minWidth: 52 },
}));

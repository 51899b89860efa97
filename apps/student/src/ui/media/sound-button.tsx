import type { AudioRef } from '@icc/domain';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { RoundButton } from './round-button';
import { useSound } from './use-sound';

interface SoundButtonProps {
  audio: AudioRef;
  /** Its accessible name. */
  label?: string;
  size?: number;
}

export function SoundButton({ audio, label, size }: SoundButtonProps) {
  const { t } = useTranslation('media');
  const { play, stop, isPlaying, isLoading } = useSound(audio);
  return (
    <RoundButton
      label={label ?? t('listen')}
      icon={isPlaying ? AudioLines : Volume2}
      size={size}
      variant={isPlaying ? 'filled' : 'tinted'}
      isLoading={isLoading}
      onPress={isPlaying ? stop : play}
    />
  );
}

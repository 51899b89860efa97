import type { AudioRef } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { AudioPlayer } from '../../ui/media';
import { Step } from './step';

export function ModelAudio({ audio, readOnly }: { audio: AudioRef; readOnly: boolean }) {
  const { t } = useTranslation('media', { keyPrefix: 'recorder' });
  return (
    <Step title={t(readOnly ? 'model' : 'listenFirst')}>
      {/* The key turns off "Repeat" and "Slow" when their switches go. */}
      <AudioPlayer key={String(readOnly)} audio={audio} label={t('model')} practice={!readOnly} />
    </Step>
  );
}

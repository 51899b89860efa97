import { useTranslation } from 'react-i18next';
import { AudioPlayer } from '../ui/media';
import { ContentText } from './parts/content-text';
import type { PlayerProps } from './player';
import { Recorder } from './recorder/recorder';

export function ListenRepeatPlayer({ question, ...answering }: PlayerProps<'listenRepeat'>) {
  const { t } = useTranslation('media');
  const { audio, text } = question;
  return (
    <>
      {text !== '' && <ContentText text={text} align="center" />}
      {audio && (
        <AudioPlayer audio={audio} label={t('recorder.model')} practice={!answering.readOnly} />
      )}
      <Recorder {...answering} />
    </>
  );
}

import type { PlayerProps } from './player';
import { ModelAudio } from './recorder/model-audio';
import { Recorder } from './recorder/recorder';
import { WordsToSay } from './recorder/words-to-say';

export function ListenRepeatPlayer({ question, ...answering }: PlayerProps<'listenRepeat'>) {
  const { audio, text } = question;
  return (
    <>
      {text !== '' && <WordsToSay text={text} />}
      {audio && <ModelAudio audio={audio} readOnly={answering.readOnly} />}
      <Recorder {...answering} />
    </>
  );
}

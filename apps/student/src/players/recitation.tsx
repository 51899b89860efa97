import { passageText, recitationSource } from '@icc/domain';
import { PassageView } from '../ui/quran/passage-view';
import type { PlayerProps } from './player';
import { FromMemory } from './recorder/from-memory';
import { RecitationInParts } from './recorder/in-parts';
import { ModelAudio } from './recorder/model-audio';
import { Recorder } from './recorder/recorder';
import { WordsToSay } from './recorder/words-to-say';

export function RecitationPlayer({ question, answerKey, ...answering }: PlayerProps<'recitation'>) {
  if (question.parts) return <RecitationInParts parts={question.parts} {...answering} />;
  const { readOnly } = answering;
  // Practice carries its key, but hidden words show only once the recitation is sent.
  const { passage, text, audio } = recitationSource({ question, key: readOnly ? answerKey : null });
  const words = passage ? passageText(passage) : text;

  const shown = passage ? <PassageView passage={passage} /> : <WordsToSay text={text} />;
  return (
    <>
      {words === '' && question.hideText && (
        <FromMemory citations={question.citation ? [question.citation] : []} />
      )}
      {words !== '' && shown}
      {audio && <ModelAudio audio={audio} readOnly={readOnly} />}
      <Recorder {...answering} />
    </>
  );
}

import { passageText, recitationSource } from '@icc/domain';
import { PassageView } from '../ui/quran/passage-view';
import type { PlayerProps } from './player';
import { FromMemory } from './recorder/from-memory';
import { RecitationInParts } from './recorder/in-parts';
import { ModelAudio } from './recorder/model-audio';
import { Recorder } from './recorder/recorder';
import { WordsToSay } from './recorder/words-to-say';

/** About three lines of vowelled Arabic on a small phone. */
const LONGEST_SHORT_TEXT = 140;

export function RecitationPlayer({ question, answerKey, ...answering }: PlayerProps<'recitation'>) {
  if (question.parts) return <RecitationInParts parts={question.parts} {...answering} />;
  const { readOnly } = answering;
  // Practice carries its key, but hidden words show only once the recitation is sent.
  const { passage, text, audio } = recitationSource({ question, key: readOnly ? answerKey : null });
  const words = passage ? passageText(passage) : text;
  // Under a long text, the student would have to start recording and then scroll back up.
  const recordsFirst = words.length > LONGEST_SHORT_TEXT;

  const shown = passage ? <PassageView passage={passage} /> : <WordsToSay text={text} />;
  return (
    <>
      {words === '' && question.hideText && (
        <FromMemory citations={question.citation ? [question.citation] : []} />
      )}
      {words !== '' && !recordsFirst && shown}
      {audio && <ModelAudio audio={audio} readOnly={readOnly} />}
      <Recorder {...answering} />
      {recordsFirst && shown}
    </>
  );
}

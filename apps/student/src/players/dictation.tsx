import { DICTATION_FIELD, LIMITS } from '@icc/domain';
import { AudioPlayer } from '../ui/media';
import { AnswerField } from './parts/answer-field';
import { fieldOf } from './parts/typed-fields';
import type { PlayerProps } from './player';

export function DictationPlayer({ question, isSolution, ...typed }: PlayerProps<'dictation'>) {
  return (
    <>
      {question.audio && !isSolution && <AudioPlayer audio={question.audio} practice />}
      <AnswerField
        {...fieldOf(typed, DICTATION_FIELD)}
        maxLength={LIMITS.shortAnswer}
        minHeight={72}
      />
    </>
  );
}

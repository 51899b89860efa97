import { LIMITS } from '@icc/domain';
import { AnswerField } from './parts/answer-field';
import type { PlayerProps } from './player';

export function WrittenAnswerPlayer({ answer, onChange, readOnly }: PlayerProps<'writtenAnswer'>) {
  return (
    <AnswerField
      value={answer?.text ?? ''}
      onChange={(text) => onChange({ text })}
      readOnly={readOnly}
      maxLength={LIMITS.writtenAnswer}
      minHeight={176}
    />
  );
}

import { typedIn, type FieldsAnswer, type PartMark, type Verdict } from '@icc/domain';
import { verdictIn } from './verdict';

export interface TypedField {
  value: string;
  onChange: (text: string) => void;
  verdict?: Verdict;
  readOnly: boolean;
}

interface TypedAnswer {
  answer: FieldsAnswer | null;
  onChange: (answer: FieldsAnswer) => void;
  marks: PartMark[] | null;
  readOnly: boolean;
}

/** One field of an answer that has several. */
export const fieldOf = (
  { answer, onChange, marks, readOnly }: TypedAnswer,
  id: string,
): TypedField => ({
  value: typedIn(answer, id),
  verdict: verdictIn(marks, id),
  readOnly,
  onChange(text) {
    const others = answer?.fields.filter((field) => field.id !== id) ?? [];
    onChange({ fields: [...others, { id, text }] });
  },
});

/** The phone must neither spell a word for the student nor change what they typed. */
export const UNASSISTED = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

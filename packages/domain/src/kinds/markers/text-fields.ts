import type { InferType } from 'yup';
import { findSlip, matchesText, type TextRules } from '../../arabic';
import { isFilled } from '../../content/localised';
import { problemsWhere, type ProblemCode } from '../../content/problems';
import { LIMITS } from '../../limits';
import { itemId, list, oneOf, record, text } from '../../validation/fields';
import type { AutoMark, PartMark } from '../kind';
import { partByPart } from './tally';

const key = record({
  rules: record({ vowels: oneOf(['ignored', 'required']), spelling: oneOf(['exact', 'lenient']) }),
  /** The first accepted answer of a field is the one shown as the correction. */
  fields: list(
    record({ id: itemId(), accepted: list(text(LIMITS.shortAnswer), LIMITS.acceptedAnswers) }),
    LIMITS.fields,
  ),
});

const answer = record({
  fields: list(record({ id: itemId(), text: text(LIMITS.shortAnswer) }), LIMITS.fields),
});

export type FieldsKey = InferType<typeof key>;
export type FieldsAnswer = InferType<typeof answer>;

export const DEFAULT_TEXT_RULES: TextRules = { vowels: 'ignored', spelling: 'exact' };

export const typedIn = (given: FieldsAnswer | null, id: string): string =>
  given?.fields.find((field) => field.id === id)?.text ?? '';

export const acceptedIn = ({ fields }: FieldsKey, id: string): string[] =>
  fields.find((field) => field.id === id)?.accepted ?? [];

function markField(id: string, accepted: string[], typed: string, rules: TextRules): PartMark {
  if (accepted.some((right) => matchesText(right, typed, rules))) return { id, verdict: 'right' };
  const slips = accepted.flatMap((right) => findSlip(right, typed, rules) ?? []);
  const nearest = slips.find((slip) => slip.kind !== 'different') ?? slips[0];
  return { id, verdict: 'wrong', slip: nearest };
}

/** True where no answer could be right, as with a key of invisible marks alone. */
const lacksAnswer = (ids: string[], right: FieldsKey): boolean =>
  ids.some((id) => {
    const [first = ''] = acceptedIn(right, id);
    return !matchesText(first, first, right.rules);
  });

/** What the kinds with typed fields share. Each says only which fields its question has. */
export const textFields = {
  schemas: { key, answer },
  lacksAnswer,

  gapProblems: (ids: string[], right: FieldsKey): ProblemCode[] =>
    problemsWhere({ noGaps: ids.length === 0, emptyAnswer: lacksAnswer(ids, right) }),

  logic: <Question>(fieldIds: (question: Question) => string[]) => ({
    isComplete: (question: Question, given: FieldsAnswer) =>
      fieldIds(question).every((id) => isFilled(typedIn(given, id))),

    mark: (content: { question: Question; key: FieldsKey }, given: FieldsAnswer): AutoMark =>
      partByPart(
        fieldIds(content.question).map((id) =>
          markField(id, acceptedIn(content.key, id), typedIn(given, id), content.key.rules),
        ),
      ),

    solution: (content: { question: Question; key: FieldsKey }): FieldsAnswer => ({
      fields: fieldIds(content.question).map((id) => ({
        id,
        text: acceptedIn(content.key, id)[0] ?? '',
      })),
    }),

    accept: (right: FieldsKey, given: FieldsAnswer, partId: string): FieldsKey => ({
      ...right,
      fields: right.fields.map(({ id, accepted }) => {
        const typed = typedIn(given, id).trim();
        const isNew = id === partId && typed !== '' && !accepted.includes(typed);
        return { id, accepted: isNew ? [...accepted, typed] : accepted };
      }),
    }),

    summarise: (question: Question, given: FieldsAnswer) =>
      fieldIds(question)
        .map((id) => typedIn(given, id).trim() || '…')
        .join(' · '),
  }),
};

import type { InferType } from 'yup';
import { LIMITS } from '../limits';
import { itemId, list, record, text } from '../validation/fields';
import { defineKind } from './kind';
import { DEFAULT_TEXT_RULES, textFields } from './markers/text-fields';

const question = record({
  /** The sentence in reading order. A piece without text is a gap. */
  pieces: list(
    record({ id: itemId(), text: text(LIMITS.prompt).nullable() }),
    LIMITS.fields * 2 + 1,
  ),
});

const gapIds = ({ pieces }: InferType<typeof question>) =>
  pieces.filter((piece) => piece.text === null).map(({ id }) => id);

export const fillBlanks = defineKind(
  { question, ...textFields.schemas },
  {
    ...textFields.logic(gapIds),
    needsPrompt: false,
    blank: () => ({ question: { pieces: [] }, key: { rules: DEFAULT_TEXT_RULES, fields: [] } }),

    problems: (content) => textFields.gapProblems(gapIds(content.question), content.key),
  },
);

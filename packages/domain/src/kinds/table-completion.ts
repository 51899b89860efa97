import type { InferType } from 'yup';
import { localisedText } from '../content/localised';
import { LIMITS } from '../limits';
import { newItemId } from '../random';
import { itemId, list, record, text } from '../validation/fields';
import { defineKind } from './kind';
import { DEFAULT_TEXT_RULES, textFields } from './markers/text-fields';

/** A cell without text is a gap. */
const cell = record({ id: itemId(), text: text(LIMITS.title).nullable() });

const question = record({
  headers: list(record({ id: itemId(), text: localisedText(LIMITS.title) }), LIMITS.tableColumns),
  /** Each row has one cell for each header. */
  rows: list(record({ id: itemId(), cells: list(cell, LIMITS.tableColumns) }), LIMITS.tableRows),
});

type Table = InferType<typeof question>;

const gapIds = ({ rows }: Table) =>
  rows.flatMap(({ cells }) => cells.filter((given) => given.text === null).map(({ id }) => id));

export const newTableRow = (columns: number): Table['rows'][number] => ({
  id: newItemId(),
  cells: Array.from({ length: columns }, () => ({ id: newItemId(), text: '' })),
});

export const tableCompletion = defineKind(
  { question, ...textFields.schemas },
  {
    ...textFields.logic(gapIds),
    needsPrompt: false,

    blank: () => ({
      question: {
        headers: Array.from({ length: 2 }, () => ({ id: newItemId(), text: {} })),
        rows: [newTableRow(2), newTableRow(2)],
      },
      key: { rules: DEFAULT_TEXT_RULES, fields: [] },
    }),

    problems: (content) => textFields.gapProblems(gapIds(content.question), content.key),
  },
);

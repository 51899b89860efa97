import { acceptedIn, newItemId, newTableRow } from '@icc/domain';
import { without } from '../edit';
import type { ContentOf } from '../editor';

type Table = ContentOf<'tableCompletion'>;
export type Cell = Table['question']['rows'][number]['cells'][number];

export const gapIdsOf = ({ rows }: Table['question']): string[] =>
  rows.flatMap(({ cells }) => cells.flatMap(({ id, text }) => (text === null ? id : [])));

export const textOf = ({ key }: Table, cell: Cell): string =>
  cell.text ?? acceptedIn(key, cell.id)[0] ?? '';

/** Answers go with the gaps that they belonged to. */
function reshaped({ question: before, key }: Table, change: Partial<Table['question']>): Table {
  const question = { ...before, ...change };
  const gapIds = gapIdsOf(question);
  return { question, key: { ...key, fields: key.fields.filter(({ id }) => gapIds.includes(id)) } };
}

/** A gap's text is its answer, and so is kept in the key. */
export function withCell(
  { question, key }: Table,
  id: string,
  text: string,
  isGap: boolean,
): Table {
  const field = { id, accepted: [text, ...acceptedIn(key, id).slice(1)] };
  const rows = question.rows.map((row) => ({
    ...row,
    cells: row.cells.map((cell) => (cell.id === id ? { id, text: isGap ? null : text } : cell)),
  }));
  return reshaped(
    { question, key: { ...key, fields: [...without(key.fields, id), field] } },
    { rows },
  );
}

export const withRow = (table: Table): Table =>
  reshaped(table, { rows: [...table.question.rows, newTableRow(table.question.headers.length)] });

export const withoutRow = (table: Table, id: string): Table =>
  reshaped(table, { rows: without(table.question.rows, id) });

export const withColumn = (table: Table): Table =>
  reshaped(table, {
    headers: [...table.question.headers, { id: newItemId(), text: {} }],
    rows: table.question.rows.map((row) => ({
      ...row,
      cells: [...row.cells, { id: newItemId(), text: '' }],
    })),
  });

export const withoutColumn = (table: Table, index: number): Table =>
  reshaped(table, {
    headers: table.question.headers.toSpliced(index, 1),
    rows: table.question.rows.map((row) => ({ ...row, cells: row.cells.toSpliced(index, 1) })),
  });

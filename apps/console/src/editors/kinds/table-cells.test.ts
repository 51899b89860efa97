import { kinds } from '@icc/domain';
import { expect, test } from 'vitest';
import { withCell, withColumn, withoutColumn, withoutRow, withRow } from './table-cells';

const blank = kinds.tableCompletion.blank();
const [row] = blank.question.rows;
const { id } = row.cells[1];
const table = withCell(blank, id, 'كتب', true);

test("a hidden cell's text is in the key alone", () => {
  expect(JSON.stringify(table.question)).not.toContain('كتب');
  expect(table.key.fields).toEqual([{ id, accepted: ['كتب'] }]);
});

test('an answer goes when its cell is shown, or its row or column is removed', () => {
  expect(withCell(table, id, 'كتب', false).key.fields).toEqual([]);
  expect(withoutRow(table, row.id).key.fields).toEqual([]);
  expect(withoutColumn(table, 1).key.fields).toEqual([]);
});

test('every row has a cell for each column', () => {
  const { rows } = withRow(withColumn(table)).question;
  expect(rows.map(({ cells }) => cells.length)).toEqual([3, 3, 3]);
});

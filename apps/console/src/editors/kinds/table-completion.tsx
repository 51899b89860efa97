import { LIMITS } from '@icc/domain';
import { Group, Input, Table } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { setter, within, withinItem } from '../edit';
import type { EditorProps } from '../editor';
import { AddButton, RemoveButton } from '../parts/buttons';
import { VersionInput } from '../parts/inputs';
import { TypedAnswers } from '../parts/typed-answers';
import { TableCell } from './table-cell';
import { gapIdsOf, textOf, withColumn, withoutColumn, withoutRow, withRow } from './table-cells';

const COLUMN_WIDTH = 150;
const HEADING = {
  textAlign: 'center',
  fontWeight: 700,
  background: 'var(--icc-background)',
} as const;

export function TableCompletionEditor({ content, edit }: EditorProps<'tableCompletion'>) {
  const { t } = useTranslation('editors');
  const { headers, rows } = content.question;
  const editHeaders = within(within(edit, 'question'), 'headers');

  const headings = headers.map(({ id, text }, index) => (
    <Table.Th key={id}>
      <Group gap={2} wrap="nowrap">
        <VersionInput
          aria-label={t('table.heading', { number: index + 1 })}
          placeholder={t('table.heading', { number: index + 1 })}
          flex={1}
          styles={{ input: HEADING }}
          maxLength={LIMITS.title}
          value={text}
          onChange={setter(withinItem(editHeaders, id), 'text')}
        />
        <RemoveButton
          name={t('table.column', { number: index + 1 })}
          disabled={headers.length === 1}
          onClick={() => edit((table) => withoutColumn(table, index))}
        />
      </Group>
    </Table.Th>
  ));

  const body = rows.map(({ id, cells }, row) => (
    <Table.Tr key={id}>
      {cells.map((cell, column) => (
        <TableCell
          key={cell.id}
          id={cell.id}
          row={row + 1}
          column={column + 1}
          text={textOf(content, cell)}
          isGap={cell.text === null}
          edit={edit}
        />
      ))}
      <Table.Td w={40}>
        <RemoveButton
          name={t('table.row', { number: row + 1 })}
          disabled={rows.length === 1}
          onClick={() => edit((table) => withoutRow(table, id))}
        />
      </Table.Td>
    </Table.Tr>
  ));

  return (
    <>
      <Input.Wrapper label={t('table.title')} description={t('table.help')} labelElement="div">
        <Table.ScrollContainer minWidth={headers.length * COLUMN_WIDTH} type="native" mt={4}>
          <Table withRowBorders={false} horizontalSpacing={2} verticalSpacing={3}>
            <Table.Thead>
              <Table.Tr>{headings}</Table.Tr>
            </Table.Thead>
            <Table.Tbody>{body}</Table.Tbody>
          </Table>
        </Table.ScrollContainer>
        <Group gap="xs" mt={4}>
          <AddButton
            label={t('table.addRow')}
            disabled={rows.length >= LIMITS.tableRows}
            onClick={() => edit(withRow)}
          />
          <AddButton
            label={t('table.addColumn')}
            disabled={headers.length >= LIMITS.tableColumns}
            onClick={() => edit(withColumn)}
          />
        </Group>
      </Input.Wrapper>
      <TypedAnswers
        ids={gapIdsOf(content.question)}
        answerKey={content.key}
        edit={within(edit, 'key')}
      />
    </>
  );
}

import { LIMITS, textDirection } from '@icc/domain';
import { Group, Table, TextInput } from '@mantine/core';
import { Eye, EyeOff } from 'lucide-react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorProps } from '../editor';
import { IconButton } from '../parts/buttons';
import { useContentFont } from '../writing';
import { withCell } from './table-cells';

interface TableCellProps extends Pick<EditorProps<'tableCompletion'>, 'edit'> {
  id: string;
  row: number;
  column: number;
  text: string;
  isGap: boolean;
}

const GAP = { background: 'var(--icc-primary-tint)', borderStyle: 'dashed' };

export const TableCell = memo(function TableCell({
  id,
  text,
  isGap,
  edit,
  ...place
}: TableCellProps) {
  const { t } = useTranslation('editors');
  return (
    <Table.Td>
      <Group gap={2} wrap="nowrap">
        <TextInput
          aria-label={t('table.cell', place)}
          dir={textDirection(text) ?? undefined}
          flex={1}
          maxLength={LIMITS.title}
          classNames={{ input: useContentFont()(text) }}
          styles={{ input: { textAlign: 'center', ...(isGap && GAP) } }}
          value={text}
          onChange={({ target }) => edit((table) => withCell(table, id, target.value, isGap))}
        />
        <IconButton
          icon={isGap ? EyeOff : Eye}
          label={t('table.hide', place)}
          isPressed={isGap}
          onClick={() => edit((table) => withCell(table, id, text, !isGap))}
        />
      </Group>
    </Table.Td>
  );
});

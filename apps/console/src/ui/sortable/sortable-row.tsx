import { ActionIcon, Menu } from '@mantine/core';
import { GripVertical } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ActionsMenu } from '../actions-menu';
import { Row, type RowProps } from '../rows';
import { MoveItems } from './move-items';
import { useSortableItem } from './use-sortable-item';

/** Its children are menu items, which follow "Move up" and "Move down". */
export function SortableRow({ id, leading, children, ...row }: RowProps & { id: string }) {
  const { t } = useTranslation();
  const { item, handle, place } = useSortableItem(id);

  const grip = (
    <ActionIcon
      aria-label={t('sort.handle', { name: row.title })}
      mx={-8}
      style={{ cursor: 'grab', touchAction: 'none' }}
      {...handle}
    >
      <GripVertical size={18} />
    </ActionIcon>
  );

  return (
    <Row
      {...item}
      leading={
        <>
          {grip}
          {leading}
        </>
      }
      {...row}
    >
      <ActionsMenu name={row.title}>
        <MoveItems {...place} />
        <Menu.Divider />
        {children}
      </ActionsMenu>
    </Row>
  );
}

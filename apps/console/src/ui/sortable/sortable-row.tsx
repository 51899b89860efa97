import { useSortable } from '@dnd-kit/sortable';
import { CSS } from '@dnd-kit/utilities';
import { ActionIcon, Menu } from '@mantine/core';
import { ArrowDown, ArrowUp, GripVertical } from 'lucide-react';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionsMenu } from '../actions-menu';
import { Row, type RowProps } from '../rows';
import { MoveContext } from './sortable-list';

/** Its children are menu items, which follow "Move up" and "Move down". */
export function SortableRow({ id, leading, children, ...row }: RowProps & { id: string }) {
  const { t } = useTranslation();
  const move = use(MoveContext);
  const {
    attributes,
    listeners,
    setNodeRef,
    setActivatorNodeRef,
    transform,
    transition,
    isDragging,
    index,
    items,
  } = useSortable({ id, attributes: { roleDescription: t('sort.role') } });

  const handle = (
    <ActionIcon
      ref={setActivatorNodeRef}
      aria-label={t('sort.handle', { name: row.title })}
      mx={-8}
      style={{ cursor: 'grab', touchAction: 'none' }}
      {...attributes}
      {...listeners}
    >
      <GripVertical size={18} />
    </ActionIcon>
  );

  return (
    <Row
      ref={setNodeRef}
      style={{ transform: CSS.Translate.toString(transform), transition }}
      data-dragging={isDragging || undefined}
      leading={
        <>
          {handle}
          {leading}
        </>
      }
      {...row}
    >
      <ActionsMenu name={row.title}>
        <Menu.Item
          leftSection={<ArrowUp size={16} />}
          disabled={index === 0}
          onClick={() => move?.(index, index - 1)}
        >
          {t('moveUp')}
        </Menu.Item>
        <Menu.Item
          leftSection={<ArrowDown size={16} />}
          disabled={index === items.length - 1}
          onClick={() => move?.(index, index + 1)}
        >
          {t('moveDown')}
        </Menu.Item>
        <Menu.Divider />
        {children}
      </ActionsMenu>
    </Row>
  );
}

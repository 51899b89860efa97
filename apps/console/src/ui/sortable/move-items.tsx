import { Menu } from '@mantine/core';
import { ArrowDown, ArrowUp } from 'lucide-react';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { MoveContext } from './sortable-list';
import type { ListPlace } from './use-sortable-item';

/** The way to reorder without dragging, for an item's menu. */
export function MoveItems({ index, isLast }: ListPlace) {
  const { t } = useTranslation();
  const move = use(MoveContext);
  return (
    <>
      <Menu.Item
        leftSection={<ArrowUp size={16} />}
        disabled={index === 0}
        onClick={() => move?.(index, index - 1)}
      >
        {t('moveUp')}
      </Menu.Item>
      <Menu.Item
        leftSection={<ArrowDown size={16} />}
        disabled={isLast}
        onClick={() => move?.(index, index + 1)}
      >
        {t('moveDown')}
      </Menu.Item>
    </>
  );
}

import { Menu } from '@mantine/core';
import { ArrowDown, ArrowRightLeft, ArrowUp, Copy, Trash2 } from 'lucide-react';
import { memo, use } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '../../../../platform';
import { ActionsMenu, MoveContext, notifyUndo } from '../../../../ui';
import {
  duplicateItem,
  removeItem,
  restoreItem,
  switchSection,
  type SectionName,
} from '../draft/changes';
import { useDraftStore } from '../draft/draft-provider';

export interface CardPlace {
  id: string;
  section: SectionName;
}

interface CardMenuProps extends CardPlace {
  name: string;
  index: number;
  isLast: boolean;
}

export const CardMenu = memo(function CardMenu(props: CardMenuProps) {
  return (
    <ActionsMenu name={props.name}>
      <Actions {...props} />
    </ActionsMenu>
  );
});

function Actions({ id, section, name, index, isLast }: CardMenuProps) {
  const { t } = useTranslation(['lesson', 'common']);
  const move = use(MoveContext);
  const store = useDraftStore();
  const { edit, select } = store.getState();

  function duplicate() {
    const copyId = newId();
    edit(duplicateItem(id, copyId));
    select(copyId);
  }

  function remove() {
    const restore = restoreItem(id, store.getState().draft);
    edit(removeItem(id));
    notifyUndo(t('deleted', { name }), () => edit(restore));
  }

  return (
    <>
      <Menu.Item
        leftSection={<ArrowUp size={16} />}
        disabled={index === 0}
        onClick={() => move?.(index, index - 1)}
      >
        {t('common:moveUp')}
      </Menu.Item>
      <Menu.Item
        leftSection={<ArrowDown size={16} />}
        disabled={isLast}
        onClick={() => move?.(index, index + 1)}
      >
        {t('common:moveDown')}
      </Menu.Item>
      {(section === 'practice' || section === 'test') && (
        <Menu.Item
          leftSection={<ArrowRightLeft size={16} />}
          onClick={() => edit(switchSection(id))}
        >
          {t(section === 'test' ? 'toPractice' : 'toTest')}
        </Menu.Item>
      )}
      <Menu.Divider />
      <Menu.Item leftSection={<Copy size={16} />} onClick={duplicate}>
        {t('common:duplicate')}
      </Menu.Item>
      <Menu.Item leftSection={<Trash2 size={16} />} color="wrong" onClick={remove}>
        {t('common:delete')}
      </Menu.Item>
    </>
  );
}

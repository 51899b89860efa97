import { Menu } from '@mantine/core';
import { ArrowRightLeft } from 'lucide-react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '../../../../platform';
import {
  ActionsMenu,
  DeleteItem,
  DuplicateItem,
  MoveItems,
  notifyUndo,
  type ListPlace,
} from '../../../../ui';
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

interface CardMenuProps extends CardPlace, ListPlace {
  name: string;
}

export const CardMenu = memo(function CardMenu(props: CardMenuProps) {
  return (
    <ActionsMenu name={props.name}>
      <Actions {...props} />
    </ActionsMenu>
  );
});

function Actions({ id, section, name, ...place }: CardMenuProps) {
  const { t } = useTranslation(['lesson', 'common']);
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
      <MoveItems {...place} />
      {(section === 'practice' || section === 'test') && (
        <Menu.Item
          leftSection={<ArrowRightLeft size={16} />}
          onClick={() => edit(switchSection(id))}
        >
          {t(section === 'test' ? 'toPractice' : 'toTest')}
        </Menu.Item>
      )}
      <Menu.Divider />
      <DuplicateItem onClick={duplicate} />
      <DeleteItem onClick={remove} />
    </>
  );
}

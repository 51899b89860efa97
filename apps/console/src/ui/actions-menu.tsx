import { ActionIcon, Button, Menu } from '@mantine/core';
import { ChevronDown, Copy, Ellipsis, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface ActionsMenuProps {
  name: string;
  /** Makes it a worded button, for a page's own actions. */
  label?: string;
  children: ReactNode;
}

export function ActionsMenu({ name, label, children }: ActionsMenuProps) {
  const { t } = useTranslation();
  return (
    <Menu>
      <Menu.Target>
        {label ? (
          <Button variant="default" rightSection={<ChevronDown size={16} />}>
            {label}
          </Button>
        ) : (
          <ActionIcon aria-label={t('actionsFor', { name })}>
            <Ellipsis size={20} />
          </ActionIcon>
        )}
      </Menu.Target>
      <Menu.Dropdown miw={180}>{children}</Menu.Dropdown>
    </Menu>
  );
}

export function DuplicateItem({ onClick }: { onClick: () => void }) {
  const { t } = useTranslation();
  return (
    <Menu.Item leftSection={<Copy size={16} />} onClick={onClick}>
      {t('duplicate')}
    </Menu.Item>
  );
}

export function DeleteItem({ onClick }: { onClick: () => void }) {
  const { t } = useTranslation();
  return (
    <Menu.Item color="wrong" leftSection={<Trash2 size={16} />} onClick={onClick}>
      {t('delete')}
    </Menu.Item>
  );
}

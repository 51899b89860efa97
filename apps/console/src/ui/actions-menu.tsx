import { ActionIcon, Button, Menu } from '@mantine/core';
import { ChevronDown, Ellipsis } from 'lucide-react';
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

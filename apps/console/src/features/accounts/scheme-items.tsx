import { Menu, useMantineColorScheme } from '@mantine/core';
import { Monitor, Moon, Sun } from 'lucide-react';
import { useTranslation } from 'react-i18next';

const SCHEMES = [
  { name: 'light', Icon: Sun },
  { name: 'dark', Icon: Moon },
  { name: 'auto', Icon: Monitor },
] as const;

export function SchemeItems() {
  const { t } = useTranslation('accounts');
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  return SCHEMES.map(({ name, Icon }) => (
    <Menu.RadioItem
      key={name}
      value={name}
      checked={name === colorScheme}
      rightSection={<Icon size={16} />}
      onChange={() => setColorScheme(name)}
    >
      {t(`scheme.${name}`)}
    </Menu.RadioItem>
  ));
}

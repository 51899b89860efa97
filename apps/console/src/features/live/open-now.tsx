import type { TaughtClass } from '@icc/api';
import { Button, Menu } from '@mantine/core';
import { ChevronDown, Video } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

/** Leads to the device check. Students hear nothing until the class is opened there. */
export function OpenNowButton({ classes }: { classes: TaughtClass[] }) {
  const { t } = useTranslation('live');
  const [first, second] = classes;
  const button = { leftSection: <Video size={18} />, children: t('openNow') };
  if (!first) return null;
  if (!second) return <Button component={Link} to={`/live/rooms/${first.id}`} {...button} />;

  return (
    <Menu>
      <Menu.Target>
        <Button rightSection={<ChevronDown size={16} />} {...button} />
      </Menu.Target>
      <Menu.Dropdown miw={220}>
        {classes.map(({ id, name }) => (
          <Menu.Item key={id} component={Link} to={`/live/rooms/${id}`}>
            <bdi>{name}</bdi>
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

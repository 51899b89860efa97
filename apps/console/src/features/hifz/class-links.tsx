import type { TaughtClass } from '@icc/api';
import { Button, Menu } from '@mantine/core';
import { BookOpen } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { useClient } from '../../platform';
import { notify, useWrite } from '../../ui';

export function HifzButton({ taught }: { taught: TaughtClass }) {
  const { t } = useTranslation('hifz');
  if (!taught.hasHifz || taught.isArchived) return null;
  return (
    <Button component={Link} to="hifz" leftSection={<BookOpen size={18} />}>
      {t('title')}
    </Button>
  );
}

/** For a class's menu, which has closed by the time the write is done. */
export function useHifzSwitch({ id: classId, hasHifz }: TaughtClass) {
  const { t } = useTranslation('hifz');
  const { api } = useClient();
  const navigate = useNavigate();
  const { mutate } = useWrite(() => api.hifz.setHifz({ classId, isOn: !hasHifz }));
  const onSuccess = () => (hasHifz ? notify(t('turnedOff')) : void navigate('hifz'));
  return (
    <Menu.Item
      leftSection={<BookOpen size={16} />}
      onClick={() => mutate(undefined, { onSuccess })}
    >
      {t(hasHifz ? 'turnOff' : 'turnOn')}
    </Menu.Item>
  );
}

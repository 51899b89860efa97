import { Menu } from '@mantine/core';
import { PenLine } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { useClient } from '../../platform';
import { ActionsMenu, DeleteItem, useUndoable } from '../../ui';

export function HomeworkMenu({ id, title }: { id: string; title: string }) {
  const { t } = useTranslation(['homework', 'common']);
  const { api } = useClient();
  const navigate = useNavigate();
  const archive = useUndoable(async (homeworkId, archived) => {
    await api.homework.archiveHomework({ homeworkId, archived });
    if (archived) await navigate('/homework', { replace: true, preventScrollReset: true });
  });

  return (
    <ActionsMenu name={title}>
      <Menu.Item component={Link} to={`/homework/${id}/edit`} leftSection={<PenLine size={16} />}>
        {t('edit')}
      </Menu.Item>
      <DeleteItem onClick={() => archive.mutate({ id, message: t('deleted', { title }) })} />
    </ActionsMenu>
  );
}

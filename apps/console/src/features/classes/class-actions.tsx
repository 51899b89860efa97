import type { TaughtClass } from '@icc/api';
import { Menu } from '@mantine/core';
import { Archive, CalendarPlus, Pencil, UsersRound } from 'lucide-react';
import { lazy } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../platform';
import { ActionsMenu, confirmAction, useWrite } from '../../ui';
import { useDialog } from '../../ui/form/use-dialog';
import { HifzButton, useHifzSwitch } from '../hifz/class-links';

const RenameForm = lazy(async () => ({ default: (await import('./rename-class')).RenameForm }));
const ClassTeachers = lazy(async () => ({
  default: (await import('../staff/class-teachers')).ClassTeachers,
}));
const NextTermForm = lazy(async () => ({
  default: (await import('../terms/next-term')).NextTermForm,
}));

export function ClassActions({ taught }: { taught: TaughtClass }) {
  const { t } = useTranslation(['terms', 'classes', 'staff']);
  const { api } = useClient();
  const dialog = useDialog();
  const hifzSwitch = useHifzSwitch(taught);
  const archive = useWrite(() => api.terms.archiveClass({ classId: taught.id, archived: true }));
  const forms = [
    [Pencil, t('classes:rename'), <RenameForm taught={taught} onDone={dialog.close} />],
    [UsersRound, t('staff:class.title'), <ClassTeachers classId={taught.id} />],
    [CalendarPlus, t('next.title'), <NextTermForm taught={taught} onDone={dialog.close} />],
  ] as const;

  const askToArchive = () =>
    confirmAction({
      title: t('archive.question', { name: taught.name }),
      message: t('archive.help'),
      action: t('archive.action'),
      onConfirm: () => archive.mutate(),
    });

  return (
    <>
      <HifzButton taught={taught} />
      <ActionsMenu name={taught.name} label={t('manage')}>
        {forms.map(([Icon, title, form]) => (
          <Menu.Item
            key={title}
            leftSection={<Icon size={16} />}
            onClick={() => dialog.open(title, form)}
          >
            {title}
          </Menu.Item>
        ))}
        {!taught.isArchived && hifzSwitch}
        {!taught.isArchived && (
          <Menu.Item leftSection={<Archive size={16} />} onClick={askToArchive}>
            {t('archive.action')}
          </Menu.Item>
        )}
      </ActionsMenu>
      {dialog.element}
    </>
  );
}

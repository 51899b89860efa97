import { Avatar, Badge, Menu } from '@mantine/core';
import { KeyRound, UserMinus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useInstitute, useTeacher } from '../../platform';
import { ActionsMenu, initialOf, Row } from '../../ui';
import { useDialog } from '../../ui/form/use-dialog';
import { OwnershipForm } from './ownership-form';
import { RemovalForm } from './removal-form';
import type { Colleague } from './successor-field';

export function TeacherRow({ teacher, staff }: { teacher: Colleague; staff: Colleague[] }) {
  const { t } = useTranslation(['staff', 'common']);
  const { displayName: name, email, classCount } = teacher;
  const isSelf = useTeacher().id === teacher.id;
  const { isOwner } = useInstitute();
  const dialog = useDialog();

  const handOver = () =>
    dialog.open(
      t('ownership.title', { name }),
      <OwnershipForm heir={teacher} onDone={dialog.close} />,
    );
  const remove = () =>
    dialog.open(
      t('remove.title', { name }),
      <RemovalForm leaver={teacher} staff={staff} onDone={dialog.close} />,
    );

  return (
    <Row
      title={isSelf ? t('you', { name }) : name}
      leading={
        <Avatar aria-hidden color="primary">
          {initialOf(name)}
        </Avatar>
      }
      facts={[t('common:count.classes', { count: classCount }), t('address', { email })]}
      badge={teacher.isOwner && <Badge>{t('owner')}</Badge>}
    >
      {isOwner && !isSelf && (
        <ActionsMenu name={name}>
          <Menu.Item leftSection={<KeyRound size={16} />} onClick={handOver}>
            {t('ownership.action')}
          </Menu.Item>
          <Menu.Item color="wrong" leftSection={<UserMinus size={16} />} onClick={remove}>
            {t('remove.action')}
          </Menu.Item>
        </ActionsMenu>
      )}
      {dialog.element}
    </Row>
  );
}

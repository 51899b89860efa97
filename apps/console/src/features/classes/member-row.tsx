import type { Outputs } from '@icc/api';
import { Avatar, Badge, Menu } from '@mantine/core';
import { ArrowRightLeft, MessageCircle, UserMinus, UserPlus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormats } from '../../platform';
import { ActionsMenu, initialOf, Row } from '../../ui';

type Roster = Outputs['classes']['roster'];

interface MemberRowProps {
  taught: Roster['class'];
  student: Roster['students'][number];
  onMove: () => void;
  onRemove: () => void;
  onReadmit: () => void;
}

export function MemberRow({ taught, student, onMove, onRemove, onReadmit }: MemberRowProps) {
  const { t } = useTranslation(['classes', 'common']);
  const formats = useFormats();
  const { id, displayName: name, status, joinedAt } = student;
  const isActive = status === 'active';

  return (
    <Row
      title={name}
      to={`/classes/${taught.id}/students/${id}`}
      leading={
        <Avatar aria-hidden color={isActive ? 'primary' : 'gray'}>
          {initialOf(name)}
        </Avatar>
      }
      facts={[t('roster.joined', { date: formats.date(joinedAt) })]}
      badge={!isActive && <Badge color="gray">{t(`roster.status.${status}`)}</Badge>}
    >
      <ActionsMenu name={name}>
        <Menu.Item
          component={Link}
          to={`/messages/${taught.id}/${id}`}
          leftSection={<MessageCircle size={16} />}
        >
          {t('common:nav.messages')}
        </Menu.Item>
        {isActive && !taught.isArchived && (
          <Menu.Item leftSection={<ArrowRightLeft size={16} />} onClick={onMove}>
            {t('roster.move')}
          </Menu.Item>
        )}
        {status === 'removed' ? (
          <Menu.Item leftSection={<UserPlus size={16} />} onClick={onReadmit}>
            {t('roster.readmit')}
          </Menu.Item>
        ) : (
          <Menu.Item color="wrong" leftSection={<UserMinus size={16} />} onClick={onRemove}>
            {t('roster.remove')}
          </Menu.Item>
        )}
      </ActionsMenu>
    </Row>
  );
}

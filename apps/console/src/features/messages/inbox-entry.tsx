import type { Outputs } from '@icc/api';
import { Avatar, Badge, Box, Group, Text, VisuallyHidden } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { useFormats } from '../../platform';
import { initialOf, openingOf } from '../../ui';
import styles from './messages.module.css';

export function InboxEntry({
  thread,
}: {
  thread: Outputs['messages']['inbox']['threads'][number];
}) {
  const { classId, className, student, latest, unread } = thread;
  const { t } = useTranslation(['messages', 'common']);
  const words = openingOf(latest.body) || t('voice');

  return (
    <NavLink to={`/messages/${classId}/${student.id}`} className={styles.entry}>
      <Avatar aria-hidden color={student.status === 'active' ? 'primary' : 'gray'}>
        {initialOf(student.displayName)}
      </Avatar>
      <Box flex={1} miw={0}>
        <Group justify="space-between" gap="xs" wrap="nowrap">
          <Text fw={unread ? 700 : 500}>
            <bdi>{student.displayName}</bdi>
          </Text>
          <Text size="xs" c="dimmed" flex="none">
            {useFormats().brief(latest.sentAt)}
          </Text>
        </Group>
        <Text size="xs" c="dimmed">
          <bdi>{className}</bdi>
        </Text>
        <Group gap="xs" wrap="nowrap" mt={2}>
          <Text size="sm" c={unread ? undefined : 'dimmed'} flex={1} miw={0}>
            {latest.kind === 'question' ? <bdi>{words}</bdi> : t('replied', { words })}
          </Text>
          {unread > 0 && (
            <Badge variant="filled" flex="none">
              <span aria-hidden>{unread}</span>
              <VisuallyHidden>{t('common:count.unread', { unread })}</VisuallyHidden>
            </Badge>
          )}
        </Group>
      </Box>
    </NavLink>
  );
}

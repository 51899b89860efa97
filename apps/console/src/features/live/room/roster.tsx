import type { RosterEntry } from '@icc/api';
import { ActionIcon, Avatar, Badge, Box, Group, Menu, Text, Title, Tooltip } from '@mantine/core';
import { Hand, Mic } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../platform';
import { ActionsMenu, initialOf } from '../../../ui';
import styles from './room.module.css';
import { useCommand } from './use-command';

/** Raised hands in order, then the others who are there, then those who aren't. */
export function Roster({ sessionId, roster }: { sessionId: string; roster: RosterEntry[] }) {
  const { t } = useTranslation('live', { keyPrefix: 'roster' });
  const here = roster.filter(({ isPresent }) => isPresent);
  const away = roster.filter(({ isPresent }) => !isPresent);
  const hands = here.filter(({ handPlace }) => handPlace).length;

  return (
    <section className={styles.sheet}>
      <Group justify="space-between" gap="xs" className={styles.sheetHead}>
        <Title order={2} size="h5">
          {t('here', { here: here.length, total: roster.length })}
        </Title>
        <Group role="status">
          {hands > 0 && (
            <Badge color="secondary" leftSection={<Hand size={14} />}>
              {t('hands', { count: hands })}
            </Badge>
          )}
        </Group>
      </Group>
      <ul aria-label={t('label')} tabIndex={0} className={styles.sheetBody}>
        {[...here, ...away].map((student) => (
          <Student key={student.id} sessionId={sessionId} student={student} />
        ))}
      </ul>
    </section>
  );
}

function Student({ sessionId, student }: { sessionId: string; student: RosterEntry }) {
  const { t } = useTranslation('live', { keyPrefix: 'roster' });
  const { live } = useClient().api;
  const giveFloor = useCommand(live.giveFloor);
  const lowerHand = useCommand(live.lowerHand);
  const remove = useCommand(live.removeFromRoom);
  const { displayName: name, isPresent, isRemoved, handPlace, hasFloor } = student;
  const target = { sessionId, studentId: student.id };
  const colour = handPlace ? 'secondary' : 'primary';

  return (
    <Group component="li" gap="xs" wrap="nowrap" mih={52}>
      <Avatar aria-hidden size={36} color={isPresent ? colour : 'gray'}>
        {handPlace ? <Hand size={18} /> : initialOf(name)}
      </Avatar>
      <Box flex={1} miw={0}>
        <Text c={isPresent ? undefined : 'dimmed'} lh={1.3}>
          <bdi>{name}</bdi>
        </Text>
        <Text size="xs" c="dimmed">
          {handPlace && t('handPlace', { place: handPlace })}
          {!isPresent && t(isRemoved ? 'removed' : 'away')}
        </Text>
      </Box>
      {isPresent && !hasFloor && (
        <Tooltip label={t('giveFloor', { name })}>
          <ActionIcon
            aria-label={t('giveFloor', { name })}
            color="primary"
            variant={handPlace ? 'filled' : 'subtle'}
            onClick={() => giveFloor(target)}
          >
            <Mic size={18} />
          </ActionIcon>
        </Tooltip>
      )}
      {(isPresent || isRemoved) && (
        <ActionsMenu name={name}>
          {handPlace && <Menu.Item onClick={() => lowerHand(target)}>{t('lowerHand')}</Menu.Item>}
          <Menu.Item
            color={isRemoved ? undefined : 'wrong'}
            onClick={() => remove({ ...target, removed: !isRemoved })}
          >
            {t(isRemoved ? 'readmit' : 'remove')}
          </Menu.Item>
        </ActionsMenu>
      )}
    </Group>
  );
}

import type { Outputs } from '@icc/api';
import { Avatar, Badge, Menu, Stack, Title } from '@mantine/core';
import { Mail, MailX, Send } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useClient, useFormats } from '../../platform';
import { ActionsMenu, notify, Row, Rows, useWrite } from '../../ui';

type Invitation = Outputs['staff']['staff']['invitations'][number];

export function Invitations({ invitations }: { invitations: Invitation[] }) {
  const { t } = useTranslation('staff', { keyPrefix: 'invite' });
  const { api } = useClient();
  const formats = useFormats();
  const resend = useWrite(async ({ email, language }: Invitation) => {
    await api.staff.inviteTeacher({ email, language });
    notify(t('sent', { email }));
  });
  const withdraw = useWrite(async ({ id, email }: Invitation) => {
    await api.staff.withdrawInvitation({ invitationId: id });
    notify(t('withdrawn', { email }));
  });

  return (
    <Stack component="section" gap="sm">
      <Title order={2} size="h3">
        {t('waiting')}
      </Title>
      <Rows label={t('waiting')}>
        {invitations.map((invitation) => (
          <Row
            key={invitation.email}
            title={invitation.email}
            leading={
              <Avatar aria-hidden color="gray">
                <Mail size={18} />
              </Avatar>
            }
            facts={[t('until', { date: formats.date(invitation.expiresAt) })]}
            badge={invitation.hasExpired && <Badge color="awaiting">{t('expired')}</Badge>}
          >
            <ActionsMenu name={invitation.email}>
              <Menu.Item leftSection={<Send size={16} />} onClick={() => resend.mutate(invitation)}>
                {t('resend')}
              </Menu.Item>
              <Menu.Item
                color="wrong"
                leftSection={<MailX size={16} />}
                onClick={() => withdraw.mutate(invitation)}
              >
                {t('withdraw')}
              </Menu.Item>
            </ActionsMenu>
          </Row>
        ))}
      </Rows>
    </Stack>
  );
}

import { Menu, Text, UnstyledButton } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { ChevronsUpDown, LogOut, UserRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useClient, useSession, useTeacher } from '../../platform';
import { initialOf, notifyError } from '../../ui';
import styles from './account-menu.module.css';
import { SchemeItems } from './scheme-items';

export function AccountMenu({ onNavigate }: { onNavigate?: () => void }) {
  const { t } = useTranslation('accounts');
  const { auth, session } = useClient();
  const { displayName, email } = useTeacher();
  const signOut = useMutation({
    async mutationFn() {
      // Only the server can clear the cookie. Until it has, a reload would sign the teacher back in.
      await auth.signOut(session.device);
      useSession.setState({ account: null, wasCutShort: false });
      await Promise.allSettled([session.end()]);
    },
    onError: notifyError,
  });

  return (
    <Menu position="top-start" width={248}>
      <Menu.Target>
        <UnstyledButton aria-label={t('menu', { name: displayName })} className={styles.button}>
          <span aria-hidden className={styles.initial}>
            {initialOf(displayName)}
          </span>
          <Text component="span" size="sm" fw={500} lh={1.3} flex={1} miw={0}>
            <bdi>{displayName}</bdi>
          </Text>
          <ChevronsUpDown size={16} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>
          <bdi>{email}</bdi>
        </Menu.Label>
        <Menu.Item
          leftSection={<UserRound size={16} />}
          component={Link}
          to="/profile"
          onClick={onNavigate}
        >
          {t('profile')}
        </Menu.Item>
        <Menu.Divider />
        <SchemeItems />
        <Menu.Divider />
        <Menu.Item leftSection={<LogOut size={16} />} onClick={() => signOut.mutate()}>
          {t('signOut')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}

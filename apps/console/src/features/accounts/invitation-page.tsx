import { isRefusal } from '@icc/api';
import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { useClient } from '../../platform';
import { Loaded } from '../../ui';
import { Door, DoorHeading } from './door';
import { InvitationForm } from './invitation-form';

export function InvitationPage() {
  const { t } = useTranslation('accounts');
  const { auth } = useClient();
  // The token is in the fragment, which no server or proxy ever logs.
  const token = useLocation().hash.slice(1);
  const query = useQuery({
    queryKey: ['invitation', token],
    queryFn: () => auth.invitation({ token }),
    staleTime: 'static',
    gcTime: 0,
  });

  if (isRefusal(query.error, 'NOT_FOUND', 'INVALID_INPUT')) {
    return (
      <Door>
        <DoorHeading title={t('invitation.spent')}>{t('invitation.spentHelp')}</DoorHeading>
        <Button component={Link} to="/" size="lg" fz="md">
          {t('signIn')}
        </Button>
      </Door>
    );
  }
  return (
    <Door instituteName={query.data?.instituteName}>
      <Loaded query={query}>
        {(invitation) => <InvitationForm token={token} {...invitation} />}
      </Loaded>
    </Door>
  );
}

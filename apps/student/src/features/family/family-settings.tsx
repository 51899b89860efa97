import { useTranslation } from 'react-i18next';
import { QuietActions, Text } from '../../ui';
import { useUsers } from '../accounts/account-provider';
import { AddChild } from './add-child';
import { ChildRow } from './child-row';
import { PinSetting } from './pin-setting';

export function FamilySettings() {
  const { t } = useTranslation('family');
  const users = useUsers();
  const isFamily = users.length > 1;

  return (
    <>
      {isFamily ? (
        users.map((user) => <ChildRow key={user.id} user={user} />)
      ) : (
        <Text tone="muted">{t('invitation')}</Text>
      )}
      <QuietActions>
        <AddChild />
        {isFamily && <PinSetting />}
      </QuietActions>
    </>
  );
}

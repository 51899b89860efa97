import { SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui';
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
      <View style={styles.actions}>
        <AddChild />
        {isFamily && <PinSetting />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-start', marginHorizontal: -SPACE.sm },
});

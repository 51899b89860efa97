import { yupResolver } from '@hookform/resolvers/yup';
import { nameSchema } from '@icc/api';
import { record } from '@icc/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Notice, Sheet, Text, useIsCramped } from '../../../ui';
import { FormField, useSubmission } from '../../../ui/form';
import { Avatar } from '../../family/avatar';
import { useAccount, useAccountKeeper, useUser } from '../account-provider';
import { useAccountFields } from '../use-account-fields';

const resolver = yupResolver(record({ displayName: nameSchema.trim() }));

function NameForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const { updateProfile } = useAccountKeeper();
  const user = useUser();
  const fields = useAccountFields();
  const form = useForm({ resolver, defaultValues: { displayName: user.displayName } });
  const { submit, isBusy, failure } = useSubmission(form, (values) =>
    updateProfile({ ...user, ...values }).then(onSaved),
  );

  return (
    <>
      <FormField
        control={form.control}
        {...fields.displayName}
        autoFocus
        onSubmitEditing={submit}
      />
      {failure !== undefined && <Notice tone="wrong" message={failure} />}
      <Button label={t('save')} isBusy={isBusy} onPress={submit} />
    </>
  );
}

export function Identity() {
  const { t } = useTranslation('accounts');
  const user = useUser();
  const { account } = useAccount();
  const [isEditing, setEditing] = useState(false);
  const isCramped = useIsCramped();
  const close = () => setEditing(false);

  return (
    <View style={styles.identity}>
      {!isCramped && <Avatar user={user} size={64} />}
      <View style={styles.names}>
        <Text variant="heading">{user.displayName}</Text>
        <Text variant="caption" tone="muted">
          {account?.email}
        </Text>
      </View>
      <IconButton icon={Pencil} label={t('profile.changeName')} onPress={() => setEditing(true)} />
      <Sheet isOpen={isEditing} title={t('profile.changeName')} onClose={close}>
        <NameForm onSaved={close} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12, marginEnd: -12 },
  names: { flex: 1 },
});

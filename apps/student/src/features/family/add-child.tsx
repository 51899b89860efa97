import { yupResolver } from '@hookform/resolvers/yup';
import { nameSchema } from '@icc/api';
import { record } from '@icc/domain';
import { randomUUID } from 'expo-crypto';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { Button, Notice, Sheet, Text } from '../../ui';
import { FormField, useSubmission } from '../../ui/form';
import { useAccountKeeper } from '../accounts/account-provider';
import { useAccountFields } from '../accounts/use-account-fields';

const resolver = yupResolver(record({ displayName: nameSchema.trim() }));

function ChildForm({ onAdded }: { onAdded: () => void }) {
  const { t } = useTranslation('family', { keyPrefix: 'add' });
  const { client, accept } = useAccountKeeper();
  const language = useLanguage();
  const fields = useAccountFields();
  const [userId] = useState(randomUUID);
  const form = useForm({ resolver, defaultValues: { displayName: '' } });
  const { submit, isBusy, failure } = useSubmission(form, ({ displayName }) =>
    client.api.family.addChild({ userId, displayName, language }).then(accept).then(onAdded),
  );

  return (
    <>
      <Text tone="muted">{t('message')}</Text>
      <FormField
        control={form.control}
        {...fields.displayName}
        autoFocus
        autoComplete="off"
        onSubmitEditing={submit}
      />
      {failure !== undefined && <Notice tone="wrong" message={failure} />}
      <Button label={t('submit')} isBusy={isBusy} onPress={submit} />
    </>
  );
}

export function AddChild() {
  const { t } = useTranslation('family', { keyPrefix: 'add' });
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  return (
    <>
      <Button variant="plain" icon={UserPlus} label={t('title')} onPress={() => setOpen(true)} />
      <Sheet isOpen={isOpen} title={t('title')} onClose={close}>
        <ChildForm onAdded={close} />
      </Sheet>
    </>
  );
}

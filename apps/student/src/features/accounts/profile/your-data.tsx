import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QuietActions } from '../../../ui';
import { useAccountKeeper } from '../account-provider';
import { PasswordSheet } from '../password-sheet';
import { PrivacyLink } from '../privacy-screen';

export function YourData() {
  const { t } = useTranslation('accounts');
  const { client } = useAccountKeeper();
  const [isAsking, setAsking] = useState(false);

  // A phone's browser saves it among the downloads, where a parent can find it.
  async function download(password: string) {
    const { path } = await client.api.family.dataLink({ password });
    await openURL(client.serverUrl + path);
  }

  return (
    <QuietActions>
      <PrivacyLink icon={ShieldCheck} />
      <Button
        variant="plain"
        icon={Download}
        label={t('download.title')}
        onPress={() => setAsking(true)}
      />
      <Button
        variant="plain"
        tone="wrong"
        icon={Trash2}
        label={t('deletion.title')}
        onPress={() => router.push('/delete-account')}
      />
      <PasswordSheet
        isOpen={isAsking}
        title={t('download.title')}
        message={t('download.message')}
        confirmLabel={t('download.confirm')}
        onConfirm={download}
        onClose={() => setAsking(false)}
      />
    </QuietActions>
  );
}

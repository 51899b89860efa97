import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../ui';
import { useAccount } from '../accounts/account-provider';

export function NotFoundScreen() {
  const { t } = useTranslation();
  // The student's language is restored with their account.
  if (!useAccount().isRestored) return <Screen />;

  return (
    <Screen>
      <EmptyState icon={Compass} title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.goHome')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}

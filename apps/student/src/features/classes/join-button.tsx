import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../ui';

export function JoinButton(look: Pick<ButtonProps, 'variant' | 'icon'>) {
  const { t } = useTranslation('classes');
  return (
    <Button icon={KeyRound} {...look} label={t('enterCode')} onPress={() => router.push('/join')} />
  );
}

import { SPACE } from '@icc/theme';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, goBack, Header, Screen, Text, type Glyph } from '../../ui';
import { useAccount } from './account-provider';

const SECTIONS = ['kept', 'seen', 'never', 'services', 'device', 'choices'] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('privacy');
  // The student's language is restored with their account.
  if (!useAccount().isRestored) return <Screen />;

  return (
    <Screen header={<Header title={t('title')} onBack={() => goBack('/')} />}>
      {SECTIONS.map((section) => (
        <View key={section} tabIndex={0} style={styles.section}>
          <Text role="heading" variant="heading">
            {t(`${section}.title`)}
          </Text>
          <Text>{t(`${section}.text`)}</Text>
        </View>
      ))}
    </Screen>
  );
}

export function PrivacyLink({ icon }: { icon?: Glyph }) {
  const { t } = useTranslation('privacy');
  return (
    <Button
      variant="plain"
      icon={icon}
      label={t('title')}
      onPress={() => router.push('/privacy')}
    />
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.xs, paddingBottom: SPACE.sm } });

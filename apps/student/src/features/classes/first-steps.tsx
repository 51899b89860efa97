import { RADIUS, SPACE } from '@icc/theme';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Cover, Khatam, Text } from '../../ui';

const PROMISES = [
  { name: 'study', icon: BookOpen },
  { name: 'practise', icon: Mic },
  { name: 'private', icon: ShieldCheck },
] as const;

/** Home before any class is joined. */
export function FirstSteps() {
  const { t } = useTranslation('classes');
  return (
    <>
      <Cover style={styles.cover}>
        <Text role="heading" aria-level={2} variant="title" tone="onCover">
          {t('empty.title')}
        </Text>
        <Text tone="onCover">{t('empty.message')}</Text>
      </Cover>
      <Button icon={KeyRound} label={t('enterCode')} onPress={() => router.push('/join')} />

      {PROMISES.map(({ name, icon }) => (
        <View key={name} style={styles.promise}>
          <Khatam size={52} tone="secondary" icon={icon} />
          <View style={styles.words}>
            <Text variant="label">{t(`empty.${name}.title`)}</Text>
            <Text variant="caption" tone="muted">
              {t(`empty.${name}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.lg },
  promise: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, marginTop: SPACE.sm },
  words: { flex: 1, gap: 2 },
});
